import { useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider, useTheme } from "react-native-paper";
import { useSettingsStore } from "@/stores/settingsStore";
import { createTheme } from "./createTheme";

/** Follows the Appearance setting. `scheme` overrides it for the children. */
export function AppThemeProvider({ scheme, children }) {
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const appearance = useSettingsStore((settings) => settings.appearance);
  const language = useSettingsStore((settings) => settings.language);
  const activeScheme = scheme ?? (appearance === "system" ? deviceScheme : appearance);
  const theme = useMemo(() => createTheme(activeScheme, language), [activeScheme, language]);

  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

/** Returns `{ colors, typography, dark }`. */
export function useAppTheme() {
  return useTheme();
}
