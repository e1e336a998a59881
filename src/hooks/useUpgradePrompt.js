import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useSettingsStore } from "@/stores/settingsStore";

/**
 * Returns `promptUpgrade(reason)`, which opens Upgrade and resolves, once the user is back, with
 * whether Collector is unlocked. `reason` is "magnetLimit", "boardLimit" or "photoBackground".
 */
export function useUpgradePrompt() {
  const navigation = useNavigation();

  return useCallback(
    (reason) =>
      new Promise((resolve) => {
        const removeListener = navigation.addListener("focus", () => {
          removeListener();
          resolve(useSettingsStore.getState().collectorUnlocked);
        });
        navigation.navigate("Upgrade", { reason });
      }),
    [navigation],
  );
}
