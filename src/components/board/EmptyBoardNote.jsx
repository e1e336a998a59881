import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, RADII, SHADOWS, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useTranslation } from "@/hooks/useTranslation";

const DISC_SIZE = 28;

/** An empty board's message, drawn as a paper note under a disc magnet. */
export function EmptyBoardNote({ onAddMagnets }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const textProps = { align: "center", maxFontSizeMultiplier: COMPACT_FONT_SCALE };

  return (
    <View style={styles.container}>
      <View style={[styles.note, { backgroundColor: colors.surface }]}>
        <View style={[styles.disc, { backgroundColor: colors.primary }]} />
        <AppText {...textProps} role="heading" variant="header">
          {t("boardEditor.emptyTitle")}
        </AppText>
        <AppText {...textProps} color="onSurfaceVariant" style={styles.message}>
          {t("boardEditor.emptyMessage")}
        </AppText>
        <AppButton label={t("boardEditor.chooseMagnets")} onPress={onAddMagnets} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", padding: SPACING.lg },
  note: {
    width: "100%",
    maxWidth: 256,
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.xxl,
    borderRadius: SPACING.xs,
    boxShadow: SHADOWS.raised,
    transform: [{ rotate: "-2deg" }],
  },
  disc: {
    position: "absolute",
    top: -DISC_SIZE / 3,
    alignSelf: "center",
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: RADII.pill,
    boxShadow: `${SHADOWS.boardBevel}, ${SHADOWS.raised}`,
  },
  message: { marginBottom: SPACING.sm },
});
