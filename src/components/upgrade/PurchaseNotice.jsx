import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/button/TextButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/hooks/useTranslation";

const NOTICES = {
  purchased: { icon: "party-popper", tone: "primary" },
  restored: { icon: "check-decagram", tone: "primary" },
  owned: { icon: "check-decagram", tone: "primary" },
  pending: { icon: "clock-outline", tone: "primary" },
  cancelled: { icon: "information-outline", tone: "primary" },
  restoreCancelled: { icon: "information-outline", tone: "primary" },
  nothingToRestore: { icon: "magnify", tone: "primary" },
  offline: { icon: "wifi-off", tone: "primary" },
  priceUnavailable: { icon: "store-alert-outline", tone: "primary" },
  failed: { icon: "alert-circle-outline", tone: "error" },
  restoreFailed: { icon: "alert-circle-outline", tone: "error" },
};

/** The state of a purchase. `kind` names one of NOTICES. */
export function PurchaseNotice({ kind, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { icon, tone } = NOTICES[kind];
  const title = t(`upgrade.notices.${kind}.title`);
  useAnnouncement(title);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppIcon name={icon} size="large" color={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="footnote" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(`upgrade.notices.${kind}.detail`)}
        </AppText>
      </View>
      {onRetry && <TextButton label={t("common.retry")} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
