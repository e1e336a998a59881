import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

const TRACK_PADDING = SPACING.xs;

/** A choice of one of `options`, each `{ value, label }`. `label` names the group. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: SHADOWS.card };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      {options.map((option) => (
        <AppPressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
          style={[styles.segment, option.value === value && selectedStyle]}
          onPress={() => onChange(option.value)}
        >
          <AppText
            variant="label"
            color={option.value === value ? "onSurface" : "onSurfaceVariant"}
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {option.label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: TRACK_PADDING, borderRadius: RADII.control },
  segment: {
    flex: 1,
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
    borderRadius: RADII.control - TRACK_PADDING,
  },
});
