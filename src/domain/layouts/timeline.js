import sortBy from "lodash/sortBy";
import { arrangeGroupedRows, groupItems } from "./groupedRows";
import { AREA_WIDTH } from "./layoutArea";

/** Left, centre, right, centre. */
const ZIGZAG_ALIGNMENTS = [0, 0.5, 1, 0.5];

function getZigzagLeft(blockWidths, blockIndex) {
  const alignment =
    blockWidths.length > 2
      ? ZIGZAG_ALIGNMENTS[blockIndex % ZIGZAG_ALIGNMENTS.length]
      : (blockIndex + 0.5) / blockWidths.length;
  return (AREA_WIDTH - blockWidths[blockIndex]) * alignment;
}

/** A row for each month, oldest first, on a path that zigzags down the board. */
export function arrangeTimeline(items) {
  const getMonth = ({ purchaseDate }) => purchaseDate?.slice(0, "YYYY-MM".length) ?? "";
  const months = groupItems(items, getMonth).map((month) => sortBy(month, "purchaseDate"));
  return arrangeGroupedRows(months, getZigzagLeft);
}
