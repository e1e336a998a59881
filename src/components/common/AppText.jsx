import { Text } from "react-native";
import { MAX_FONT_SCALE } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

/** `variant` names one of TEXT_VARIANTS and `color` a colour token. */
export function AppText({ variant = "body", color = "onSurface", align, style, ...textProps }) {
  const { colors, typography } = useAppTheme();

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
