import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ListRow } from "@/components/common/ListRow";
import { ListSection } from "@/components/common/ListSection";
import { AppSwitch } from "@/components/input/AppSwitch";
import { ActionRow } from "@/components/sync/ActionRow";
import { ReportSection } from "@/components/sync/ReportSection";
import { SyncPrompt } from "@/components/sync/SyncPrompt";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { describeStatus } from "@/domain/sync/statusText";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";
import { useSettingsStore } from "@/stores/settingsStore";
import { selectIsBlocked, selectIsPaused, useSyncStore } from "@/stores/syncStore";

export function CloudSection() {
  const translator = useTranslation();
  const { t, translateError } = translator;
  const navigation = useNavigation();
  const { sync } = useServices();
  const status = useSyncStore();
  const { syncEnabled, lastSyncAt } = useSettingsStore();
  const [setSyncEnabled] = useAsyncAction((isEnabled) =>
    isEnabled ? sync.enableSync() : sync.disableSync(),
  );
  const isPaused = selectIsPaused(status);
  const isOn = syncEnabled && !selectIsBlocked(status);

  return (
    <View style={styles.sections}>
      <ListSection title={t("sync.sectionTitle")}>
        <ListRow
          icon={isOn ? "cloud-sync-outline" : "cloud-off-outline"}
          title={t("sync.toggle")}
          subtitle={describeStatus(translator, { ...status, lastSyncAt })}
          trailing={
            !isPaused && (
              <AppSwitch label={t("sync.toggle")} value={isOn} onChange={setSyncEnabled} />
            )
          }
        />
        {isPaused && <SyncPrompt />}
        {status.state === "offline" && <ListRow icon="wifi-off" title={t("sync.status.offline")} />}
        {status.state === "error" && (
          <ActionRow
            icon="cloud-alert-outline"
            tone="error"
            title={t("sync.errorTitle")}
            subtitle={translateError({ code: status.errorCode })}
            buttons={[
              {
                label: t("common.retry"),
                variant: "tonal",
                isLoading: status.isRunning,
                onPress: sync.retrySync,
              },
            ]}
          />
        )}
        <ListRow
          icon="cloud-download-outline"
          title={t("import.entry")}
          hasChevron
          onPress={() => navigation.navigate("Import")}
        />
      </ListSection>
      {status.state === "ready" && status.report && <ReportSection report={status.report} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.sm },
});
