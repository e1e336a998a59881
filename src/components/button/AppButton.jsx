import { ActivityIndicator, StyleSheet } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { AppPressable } from "./AppPressable";

const VARIANT_COLORS = {
  filled: { fill: "primary", content: "onPrimary" },
  tonal: { fill: "primaryContainer", content: "primary" },
  neutral: { fill: "outlineVariant", content: "onSurface" },
  destructive: { fill: "error", content: "onError" },
  text: { fill: null, content: "primary" },
};

export function AppButton({
  label,
  icon,
  variant = "filled",
  isLoading,
  disabled,
  style,
  onPress,
}) {
  const { colors } = useAppTheme();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: colors[fill] }, isLoading && styles.loading, style]}
      onPress={onPress}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <AppIcon name={icon} color={content} />}
      <AppText variant="button" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
