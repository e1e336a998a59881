import { useWindowDimensions } from "react-native";

const COMPACT_HEIGHT = 700;

/** Whether the phone is so short that controls must shrink to leave room for the photo. */
export function useIsCompactHeight() {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
