import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { AppText } from "@/components/common/AppText";
import { SheetModal } from "@/components/sheet/SheetModal";
import { FREE_MAGNET_LIMIT } from "@/constants/limits";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useTranslation } from "@/hooks/useTranslation";
import { CandidatePreview } from "./CandidatePreview";

const PREVIEW_COUNT = 3;
const PREVIEW_SIZE = 76;

/** Offers Upgrade for the selected candidates that did not fit in the free library. */
export function LimitSheet({
  isVisible,
  savedCount,
  unsavedCandidates,
  onUpgrade,
  onContinue,
  onClose,
}) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const count = unsavedCandidates.length;
  const title =
    savedCount > 0
      ? t("review.limit.savedTitle", { saved: savedCount, total: savedCount + count })
      : t("review.noFreeSlots");

  return (
    <SheetModal isVisible={isVisible} title={title} onClose={onClose}>
      <View style={styles.content}>
        <View style={[styles.card, { backgroundColor: colors.background }]}>
          <View style={styles.previews}>
            {unsavedCandidates.slice(0, PREVIEW_COUNT).map((candidate) => (
              <CandidatePreview
                key={candidate.id}
                candidate={candidate}
                maxWidth={PREVIEW_SIZE}
                maxHeight={PREVIEW_SIZE}
              />
            ))}
          </View>
          <AppText variant="captionStrong" color="onSurfaceVariant" align="center">
            {t("review.unsaved", { count })}
          </AppText>
        </View>
        <AppText color="onSurfaceVariant" align="center" style={styles.message}>
          {t("review.limit.message", { count, limit: FREE_MAGNET_LIMIT })}
        </AppText>
        <AppButton label={t("review.limit.upgrade")} onPress={onUpgrade} />
        {savedCount > 0 && (
          <AppButton
            variant="text"
            label={t("review.limit.continue", { count: savedCount })}
            onPress={onContinue}
          />
        )}
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.card },
  previews: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
  },
  message: { marginVertical: SPACING.md },
});
