import throttle from "lodash/throttle";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

const REPORT_INTERVAL_MS = 120;

/**
 * Mirrors `value` in a shared value that a gesture may write on the UI thread. The gesture calls
 * `reportChange(value, isDragging)`; `onChange`, which must be stable, receives the value at
 * intervals during the drag and once at its end.
 */
export function useDraggedValue(value, onChange) {
  const sharedValue = useSharedValue(value);
  const [isDragging, setIsDragging] = useState(false);
  const throttledChange = useMemo(() => throttle(onChange, REPORT_INTERVAL_MS), [onChange]);

  useEffect(() => {
    // During a drag `value` lags behind the finger.
    if (!isDragging) {
      sharedValue.set(value);
    }
  }, [sharedValue, value, isDragging]);

  const reportChange = useCallback(
    (nextValue, isStillDragging) => {
      setIsDragging(isStillDragging);
      throttledChange(nextValue);
      if (!isStillDragging) {
        throttledChange.flush();
      }
    },
    [throttledChange],
  );

  return { sharedValue, isDragging, reportChange };
}
