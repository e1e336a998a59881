import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

const TONE_ICONS = { primary: "information-outline", error: "alert-outline" };

export function PanelNotice({ tone = "primary", message }) {
  const { colors } = useAppTheme();

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppIcon name={TONE_ICONS[tone]} size="small" color={tone} />
      <AppText variant="footnote" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});
