import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

export function SectionCard({ style, ...viewProps }) {
  const { colors } = useAppTheme();

  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: SHADOWS.card },
});
