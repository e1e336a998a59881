import { StyleSheet } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { AppPressable } from "./AppPressable";

/** An icon over a label, for a row of actions. */
export function ToolButton({ icon, iconColor, label, ...pressableProps }) {
  return (
    <AppPressable style={styles.button} {...pressableProps}>
      <AppIcon name={icon} size="large" color={iconColor} />
      <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.sm },
});
