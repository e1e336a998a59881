import { ScrollView, StyleSheet } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { BackButton } from "@/components/button/BackButton";
import { Screen } from "@/components/common/Screen";
import { ScreenFooter } from "@/components/common/ScreenFooter";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { BenefitList } from "@/components/upgrade/BenefitList";
import { CollectorHero } from "@/components/upgrade/CollectorHero";
import { PurchaseActions } from "@/components/upgrade/PurchaseActions";
import { PurchaseNotice } from "@/components/upgrade/PurchaseNotice";
import { SPACING } from "@/constants/theme";
import { useUpgrade } from "@/hooks/upgrade/useUpgrade";
import { useGoBack } from "@/hooks/useGoBack";
import { useTranslation } from "@/hooks/useTranslation";

/** `route.params.reason` names the blocked action, which resumes when this screen closes. */
export function UpgradeScreen({ route }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { unlockKind, ...actionProps } = useUpgrade();
  const reason = unlockKind ? null : route.params?.reason;

  return (
    <Screen>
      <ScreenHeader left={<BackButton variant="close" />} />
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <CollectorHero message={t(reason ? `upgrade.reasons.${reason}` : "upgrade.tagline")} />
        <BenefitList isUnlocked={unlockKind !== null} />
      </ScrollView>
      <ScreenFooter>
        {unlockKind ? (
          <>
            <PurchaseNotice kind={unlockKind} />
            <AppButton label={t("upgrade.continue")} onPress={goBack} />
          </>
        ) : (
          <PurchaseActions {...actionProps} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
