import { useEffect, useState } from "react";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/constants/theme";

/**
 * Whether a control that has appeared under the finger may take touches yet. Until then a touch is
 * the second tap of a double tap, which was aimed at the previous control.
 */
export function useIsTouchable(isVisible = true) {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const timerId = setTimeout(() => setHasTimedOut(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => {
      clearTimeout(timerId);
      setHasTimedOut(false);
    };
  }, [isVisible]);

  return isVisible && hasTimedOut;
}
