import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { SPACING } from "@/constants/theme";

const PREFERRED_TILE_WIDTH = 112;
const MIN_TILE_WIDTH = 88;
const PHONE_COLUMN_COUNT = 3;
const MIN_COLUMN_COUNT = 2;

export const GRID_GUTTER = SPACING.lg;
export const GRID_CARD_PADDING = SPACING.sm;

/** Three columns on a phone, more on a wider screen, and fewer when large text needs the room. */
export function useGridLayout() {
  const { fontScale } = useWindowDimensions();
  const rowWidth = useSafeAreaFrame().width - 2 * (GRID_GUTTER + GRID_CARD_PADDING);
  const preferredCount = Math.max(PHONE_COLUMN_COUNT, Math.floor(rowWidth / PREFERRED_TILE_WIDTH));
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale));
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.min(preferredCount, fittingCount));

  return { columnCount, tileWidth: rowWidth / columnCount };
}
