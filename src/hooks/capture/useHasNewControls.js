import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/constants/theme";

/**
 * True for the length of a double tap after the screen regains focus or `controlsKey` changes. The
 * second tap would then hit a different control, such as Review's Save under Adjust's Done.
 */
export function useHasNewControls(controlsKey) {
  const isFocused = useIsFocused();
  const [debouncedKey, setDebouncedKey] = useState(controlsKey);
  const hasNewControls = isFocused && controlsKey !== debouncedKey;

  if (!isFocused && debouncedKey !== null) {
    setDebouncedKey(null);
  }

  useEffect(() => {
    if (!hasNewControls) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setDebouncedKey(controlsKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [hasNewControls, controlsKey]);

  return hasNewControls;
}
