import { useEffect } from "react";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { RADII } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

const PULSE_DURATION_MS = 700;
const MIN_OPACITY = 0.4;

export function PulsingPlaceholder({ width, height }) {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={{
        width,
        height,
        opacity,
        borderRadius: RADII.card,
        backgroundColor: colors.outlineVariant,
      }}
    />
  );
}
