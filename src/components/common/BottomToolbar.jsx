import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

/** A row of `ToolButton`s at the bottom edge of a screen. */
export function BottomToolbar({ children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const surfaceStyle = { backgroundColor: colors.surface, borderTopColor: colors.outlineVariant };

  return (
    <View style={[styles.toolbar, surfaceStyle, { paddingBottom: insets.bottom }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", paddingHorizontal: SPACING.xs, borderTopWidth: 1 },
});
