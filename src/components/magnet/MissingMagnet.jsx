import { useNavigation } from "@react-navigation/native";
import { AppButton } from "@/components/button/AppButton";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { useTranslation } from "@/hooks/useTranslation";

/** Replaces a screen's content after sync has deleted its magnet. */
export function MissingMagnet() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyPlaceholder
      illustration="noMatches"
      title={t("magnet.missingTitle")}
      message={t("magnet.missingMessage")}
    >
      <AppButton
        variant="tonal"
        label={t("magnet.goBack")}
        onPress={() => navigation.popTo("Tabs")}
      />
    </EmptyPlaceholder>
  );
}
