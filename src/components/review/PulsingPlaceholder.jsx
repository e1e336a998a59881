import Animated from "react-native-reanimated";
import { RADII } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { usePulsingOpacity } from "@/hooks/usePulsingOpacity";

export function PulsingPlaceholder({ width, height }) {
  const { colors } = useAppTheme();
  const opacity = usePulsingOpacity();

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
