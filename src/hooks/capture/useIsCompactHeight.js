import { useSafeAreaFrame } from "react-native-safe-area-context";

const COMPACT_HEIGHT = 700;

/** Whether the phone is so short that controls must shrink to leave room for the photo. */
export function useIsCompactHeight() {
  return useSafeAreaFrame().height < COMPACT_HEIGHT;
}
