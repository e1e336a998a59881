import { StyleSheet } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { AppText } from "@/components/common/AppText";
import { CheckMark } from "@/components/common/CheckMark";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

/** A full-width checkbox on a surface. */
export function CheckboxRow({ label, isChecked, onChange }) {
  const { colors } = useAppTheme();
  const backgroundColor = isChecked ? colors.primaryContainer : colors.background;

  return (
    <AppPressable
      role="checkbox"
      aria-checked={isChecked}
      style={[styles.row, { backgroundColor }]}
      onPress={() => onChange(!isChecked)}
    >
      <CheckMark isChecked={isChecked} />
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  label: { flex: 1 },
});
