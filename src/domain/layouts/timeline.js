import sortBy from "lodash/sortBy";
import { getMonthKey } from "@/domain/dates";
import { arrangeGroupedRows, groupItems } from "./groupedRows";

function getDiagonalAlignment(blockIndex, blockCount) {
  return blockCount === 1 ? 0.5 : blockIndex / (blockCount - 1);
}

/** A row for each month, from the oldest at the top left to the latest at the bottom right. */
export function arrangeTimeline(items) {
  const getMonth = ({ purchaseDate }) => getMonthKey(purchaseDate);
  const months = groupItems(items, getMonth).map((month) => sortBy(month, "purchaseDate"));
  return arrangeGroupedRows(months, getDiagonalAlignment);
}
