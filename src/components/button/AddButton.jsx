import { StyleSheet } from "react-native";
import { RADII, SHADOWS, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { IconButton } from "./IconButton";

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export function AddButton({ label, onPress }) {
  const { colors } = useAppTheme();
  const style = [styles.button, { backgroundColor: colors.primary }];

  return <IconButton icon="plus" color="onPrimary" label={label} style={style} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADII.addButton,
    boxShadow: SHADOWS.raised,
  },
});
