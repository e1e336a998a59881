import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/common/AppText";
import { CheckMark } from "@/components/common/CheckMark";
import { COMPACT_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useCandidateActions } from "@/hooks/capture/useCandidateActions";
import { useTranslation } from "@/hooks/useTranslation";
import { CandidatePreview } from "./CandidatePreview";

/** The corner buttons extend this far past the card. Android drops touches outside a parent. */
export const CARD_OVERHANG = SPACING.md;
const CAPTION_HEIGHT = 30;

export function CandidateCard({ candidate, size }) {
  const { id: number, isSelected, cutout, renderError } = candidate;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { toggleCandidate, removeCandidate, adjustCandidate } = useCandidateActions();
  const borderColor = isSelected ? colors.primary : colors.outlineVariant;

  return (
    <View style={styles.container}>
      <AppPressable
        aria-label={t("review.adjustCandidate", { number })}
        aria-busy={!cutout && !renderError}
        style={[styles.card, size, { backgroundColor: colors.surface, borderColor }]}
        onPress={() => adjustCandidate(candidate)}
      >
        <View style={[styles.preview, !isSelected && styles.unselected]}>
          <CandidatePreview
            candidate={candidate}
            maxWidth={size.width - SPACING.xl}
            maxHeight={size.height - CAPTION_HEIGHT - SPACING.lg}
          />
        </View>
        <View style={styles.caption}>
          <AppText
            variant="captionStrong"
            color="primary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t("review.adjust")}
          </AppText>
        </View>
      </AppPressable>
      <AppPressable
        role="checkbox"
        aria-label={t("review.candidate", { number })}
        aria-checked={isSelected}
        style={styles.checkbox}
        onPress={() => toggleCandidate(candidate)}
      >
        <CheckMark isChecked={isSelected} />
      </AppPressable>
      <IconButton
        icon="trash-can-outline"
        size="small"
        color="onSurfaceVariant"
        label={t("review.removeCandidate", { number })}
        style={styles.removeButton}
        onPress={() => removeCandidate(candidate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: CARD_OVERHANG, paddingRight: CARD_OVERHANG, paddingBottom: SPACING.xs },
  card: { borderWidth: 2, borderRadius: RADII.card },
  preview: { flex: 1, alignItems: "center", justifyContent: "center", paddingTop: SPACING.sm },
  unselected: { opacity: 0.5 },
  caption: {
    height: CAPTION_HEIGHT,
    justifyContent: "center",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxl,
  },
  checkbox: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "flex-end",
    padding: SPACING.xs,
  },
  removeButton: { position: "absolute", right: SPACING.sm, bottom: 0 },
});
