import { useRef, useState } from "react";
import { showSnackbarMessage } from "@/stores/snackbarStore";
import { useTranslation } from "./useTranslation";

/**
 * Returns `[runAction, isRunning]`. `runAction` ignores calls while `action` runs, so a double tap
 * acts once, and it reports a failure in the snackbar.
 */
export function useAsyncAction(action) {
  const { translateError } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showSnackbarMessage(translateError(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
