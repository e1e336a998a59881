import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { AppPressable } from "./AppPressable";

/** A compact action for a header. */
export function TextButton({ label, ...pressableProps }) {
  return (
    <AppPressable style={styles.button} {...pressableProps}>
      <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
  },
});
