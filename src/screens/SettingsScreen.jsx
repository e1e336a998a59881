import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { CloudSection } from "@/components/settings/CloudSection";
import { DisplaySection } from "@/components/settings/DisplaySection";
import { PurchaseSection } from "@/components/settings/PurchaseSection";
import { SPACING } from "@/constants/theme";
import { useTranslation } from "@/hooks/useTranslation";

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t("tabs.settings")} />
      <ScrollView contentContainerStyle={styles.content}>
        <PurchaseSection />
        <CloudSection />
        <DisplaySection />
        <AppText variant="footnote" color="onSurfaceVariant" align="center" style={styles.privacy}>
          {t("settings.privacy")}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.xs },
  privacy: { paddingHorizontal: SPACING.xl },
});
