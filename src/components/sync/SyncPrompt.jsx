import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { ListRow } from "@/components/common/ListRow";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";
import { useSyncStore } from "@/stores/syncStore";

const ICONS = {
  noAccount: "cloud-upload-outline",
  mergeRequired: "call-merge",
  accountChanged: "account-switch-outline",
};

/** The question that blocks sync, with its two answers. */
export function SyncPrompt() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { state, accountId } = useSyncStore();
  const [declinePrompt] = useAsyncAction(sync.disableSync);
  const [acceptPrompt, isAccepting] = useAsyncAction(() =>
    state === "noAccount" ? sync.enableSync() : sync.approveAccount(accountId),
  );

  return (
    <View>
      <ListRow
        icon={ICONS[state]}
        title={t(`sync.prompts.${state}.title`)}
        subtitle={t(`sync.prompts.${state}.message`)}
      />
      <View style={styles.buttons}>
        <AppButton
          variant="tonal"
          label={t("sync.keepOff")}
          style={styles.button}
          onPress={declinePrompt}
        />
        <AppButton
          label={t(`sync.prompts.${state}.accept`)}
          isLoading={isAccepting}
          style={styles.button}
          onPress={acceptPrompt}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  button: {
    flexGrow: 1,
    minWidth: "42%",
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
