import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener(isActive)` when the app enters or leaves the foreground. */
export function useAppStateListener(listener) {
  const handleChange = useEffectEvent((appState) => listener(appState === "active"));

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
