import { StyleSheet } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { getToggleStyle } from "@/components/button/getToggleStyle";
import { AppText } from "@/components/common/AppText";
import { CheckMark } from "@/components/common/CheckMark";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

/** A full-width checkbox on a surface. */
export function CheckboxRow({ label, isChecked, onChange }) {
  const { colors } = useAppTheme();

  return (
    <AppPressable
      role="checkbox"
      aria-checked={isChecked}
      style={[styles.row, getToggleStyle(colors, isChecked)]}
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
    borderWidth: 1,
  },
  label: { flex: 1 },
});
