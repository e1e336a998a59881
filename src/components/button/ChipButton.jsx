import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { AppPressable } from "./AppPressable";
import { getToggleStyle } from "./getToggleStyle";

export function ChipButton({ label, icon, trailingIcon, isActive, ...pressableProps }) {
  const { colors } = useAppTheme();
  const contentColor = isActive ? "primary" : "onSurface";

  return (
    <AppPressable style={styles.target} {...pressableProps}>
      <View style={[styles.chip, getToggleStyle(colors, isActive)]}>
        {icon && <AppIcon name={icon} size="small" color={contentColor} />}
        <AppText
          variant="label"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size="small" color={contentColor} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", minHeight: TOUCH_TARGET_SIZE, maxWidth: 280 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
