import { useEffect } from "react";
import { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

const PULSE_DURATION_MS = 700;
const MIN_OPACITY = 0.4;

/** Returns the shared opacity of a loading skeleton. */
export function usePulsingOpacity() {
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return opacity;
}
