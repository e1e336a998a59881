import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { SnackbarHost } from "@/components/common/SnackbarHost";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useBackgroundTasks } from "@/hooks/useBackgroundTasks";
import { useHasOverlay } from "@/hooks/useOverlay";
import { RootNavigator } from "./RootNavigator";

/** The running app: its screens and what surrounds all of them. */
export function AppShell() {
  const { colors, dark } = useAppTheme();
  const hasOverlay = useHasOverlay();
  useBackgroundTasks();

  // A collapsable view would detach and reattach the native stack whenever `aria-hidden` changed.
  return (
    <View
      testID="app-shell"
      collapsable={false}
      aria-hidden={hasOverlay}
      style={[styles.shell, { backgroundColor: colors.background }]}
    >
      <StatusBar style={dark ? "light" : "dark"} />
      <NavigationBar style="auto" />
      <RootNavigator />
      <SnackbarHost />
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
});
