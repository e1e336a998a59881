import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/constants/theme";

/** Holds a screen's main buttons, above the home bar. */
export function ScreenFooter({ style, ...viewProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + SPACING.xs, SPACING.lg);

  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
