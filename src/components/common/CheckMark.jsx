import { StyleSheet, View } from "react-native";
import { RADII } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { AppIcon } from "./AppIcon";

export const CHECK_MARK_SIZE = 26;

/** The round mark of a checkbox. Its pressable parent carries the role and the state. */
export function CheckMark({ isChecked, style }) {
  const { colors } = useAppTheme();
  const stateStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.surface }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <View style={[styles.mark, stateStyle, style]}>
      {isChecked && <AppIcon name="check" size="small" color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
});
