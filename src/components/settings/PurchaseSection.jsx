import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator } from "react-native";
import { ListRow } from "@/components/common/ListRow";
import { ListSection } from "@/components/common/ListSection";
import { FREE_BOARD_LIMIT, FREE_MAGNET_LIMIT } from "@/constants/limits";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";
import { useCollectionStore } from "@/stores/collectionStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { showSnackbarMessage } from "@/stores/snackbarStore";

export function PurchaseSection() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { purchases } = useServices();
  const navigation = useNavigation();
  const isUnlocked = useSettingsStore((settings) => settings.collectorUnlocked);
  const usage = {
    magnetCount: useCollectionStore(({ magnets }) => magnets.size),
    magnetLimit: FREE_MAGNET_LIMIT,
    boardCount: useCollectionStore(({ boards }) => boards.size),
    boardLimit: FREE_BOARD_LIMIT,
  };
  const tier = isUnlocked ? "collector" : "free";

  const [restorePurchase, isRestoring] = useAsyncAction(async () => {
    const outcome = await purchases.restoreCollector();
    showSnackbarMessage(t(`upgrade.notices.${outcome}.title`));
  });

  return (
    <ListSection>
      <ListRow
        icon={isUnlocked ? "star-four-points" : "star-four-points-outline"}
        title={t(`upgrade.tiers.${tier}.title`)}
        subtitle={t(`upgrade.tiers.${tier}.detail`, usage)}
        hasChevron
        onPress={() => navigation.navigate("Upgrade")}
      />
      <ListRow
        icon="restore"
        title={t(isRestoring ? "upgrade.restoring" : "upgrade.restore")}
        trailing={isRestoring && <ActivityIndicator aria-hidden color={colors.primary} />}
        aria-busy={isRestoring}
        onPress={restorePurchase}
      />
    </ListSection>
  );
}
