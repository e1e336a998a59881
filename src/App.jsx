import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppThemeProvider } from "@/contexts/AppThemeContext";
import { DatePickerContext } from "@/contexts/DatePickerContext";
import { ServicesContext } from "@/contexts/ServicesContext";
import { useStartUp } from "@/hooks/useStartUp";
import { AppShell } from "@/navigation/AppShell";
import { FailureScreen } from "@/screens/FailureScreen";
import { useSettingsStore } from "@/stores/settingsStore";

preventAutoHideAsync();

function CrashFallback({ error, resetErrorBoundary }) {
  return (
    <AppThemeProvider>
      <FailureScreen kind="crash" error={error} onRetry={resetErrorBoundary} />
    </AppThemeProvider>
  );
}

/** `adapters` implements the interfaces that docs/architecture.md lists. */
export function App({ adapters }) {
  const { services, error, retryStartUp } = useStartUp(adapters);
  const appearance = useSettingsStore((settings) => settings.appearance);

  useEffect(() => {
    adapters.applyAppearance(appearance);
  }, [adapters, appearance]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <DatePickerContext value={adapters.DatePicker}>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <AppThemeProvider>
                  {error && <FailureScreen kind="startUp" error={error} onRetry={retryStartUp} />}
                  {services && <AppShell />}
                </AppThemeProvider>
              </ErrorBoundary>
            </DatePickerContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
