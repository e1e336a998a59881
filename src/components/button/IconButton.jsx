import { StyleSheet } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { TOUCH_TARGET_SIZE } from "@/constants/theme";
import { AppPressable } from "./AppPressable";

export function IconButton({ icon, label, size = "large", color, style, ...pressableProps }) {
  return (
    <AppPressable aria-label={label} style={[styles.button, style]} {...pressableProps}>
      <AppIcon name={icon} size={size} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
