import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import {
  AREA_HEIGHT,
  AREA_WIDTH,
  findLargestSize,
  getEqualShareEdge,
  MIN_LONG_EDGE,
} from "./layoutArea";
import { wrapEvenRows, wrapRows } from "./wrapRows";

// The ratios are relative to `itemHeight`.
const MIN_ROW_GAP_RATIO = 0.12;
const MAX_EXTRA_GAP_RATIO = 0.5;

const MAX_ITEM_HEIGHT = 0.6;

// Groups share rows when separate rows are lower than LEGIBLE_ITEM_HEIGHT and sharing enlarges the
// magnets by MIN_SHARED_ROW_GAIN or more.
const LEGIBLE_ITEM_HEIGHT = 0.125;
const MIN_SHARED_ROW_GAIN = 1.4;

// They also share rows when many small groups would form a thin column.
const MAX_COLUMN_ROW_COUNT = 6;
const MIN_MEAN_GROUP_SIZE = 1.5;

/** Returns the items grouped by `getKey(item)` in ascending order, with the empty key last. */
export function groupItems(items, getKey) {
  const keyedGroups = Object.entries(groupBy(items, getKey));
  return sortBy(keyedGroups, [([key]) => key === "", ([key]) => key]).map(([, group]) => group);
}

// Magnets stop shrinking at MIN_LONG_EDGE; below it, a smaller `itemHeight` only closes the gaps.
function getMinRowPitch(itemHeight) {
  return Math.max(itemHeight, MIN_LONG_EDGE) + itemHeight * MIN_ROW_GAP_RATIO;
}

/** Returns `blocks` with their largest `itemHeight`. A block is a list of groups that starts a row. */
function fitBlocks(blocks, maxItemHeight, rowCountLimit = Infinity) {
  const itemHeight = findLargestSize(maxItemHeight, (size) => {
    const maxRowCount = Math.min(rowCountLimit, AREA_HEIGHT / getMinRowPitch(size));
    return (
      blocks.length <= maxRowCount &&
      sumBy(blocks, (block) => wrapRows(block, size).length) <= maxRowCount
    );
  });
  return { blocks, itemHeight };
}

/** Prefers one row for each group, then wrapped rows, then shared rows. */
function chooseBlocks(groups) {
  const itemCount = sumBy(groups, "length");
  const maxItemHeight = Math.min(MAX_ITEM_HEIGHT, getEqualShareEdge(itemCount));
  const isThinColumn =
    groups.length > MAX_COLUMN_ROW_COUNT && itemCount < groups.length * MIN_MEAN_GROUP_SIZE;
  if (isThinColumn) {
    return fitBlocks([groups], maxItemHeight);
  }
  const isLegible = ({ itemHeight }) => itemHeight >= LEGIBLE_ITEM_HEIGHT;
  const groupBlocks = groups.map((group) => [group]);

  const wrapped = fitBlocks(groupBlocks, maxItemHeight);
  if (!isLegible(wrapped)) {
    const shared = fitBlocks([groups], maxItemHeight);
    return shared.itemHeight >= wrapped.itemHeight * MIN_SHARED_ROW_GAIN ? shared : wrapped;
  }
  const unwrapped = fitBlocks(groupBlocks, maxItemHeight, groups.length);
  return groups.length > 1 && isLegible(unwrapped) ? unwrapped : wrapped;
}

/** Shares the spare height between the blocks first, then between all rows. */
function getRowSpacing(rowCount, blockCount, itemHeight) {
  const minRowPitch = getMinRowPitch(itemHeight);
  const maxExtraGap = itemHeight * MAX_EXTRA_GAP_RATIO;
  const blockGap = Math.min(maxExtraGap, (AREA_HEIGHT - rowCount * minRowPitch) / blockCount);
  const rowsHeight = AREA_HEIGHT - blockCount * blockGap;
  return { blockGap, rowPitch: Math.min(minRowPitch + maxExtraGap, rowsHeight / rowCount) };
}

/**
 * Gives each of `groups` its own rows, or lets the groups share rows when that does not fit.
 * `getAlignment(blockIndex, blockCount)` aligns a block's rows, from 0 for left to 1 for right.
 */
export function arrangeGroupedRows(groups, getAlignment) {
  const { blocks, itemHeight } = chooseBlocks(groups);
  const allRows = blocks.flatMap((block, blockIndex) =>
    wrapEvenRows(block, itemHeight).map((row) => ({ ...row, blockIndex })),
  );
  const { blockGap, rowPitch } = getRowSpacing(allRows.length, blocks.length, itemHeight);
  const firstRowY =
    (AREA_HEIGHT - (allRows.length - 1) * rowPitch - (blocks.length - 1) * blockGap) / 2;

  return allRows.flatMap(({ width, groupCount, slots, blockIndex }, rowIndex) => {
    const alignment = getAlignment(blockIndex, blocks.length);
    const spareWidthPerGroup = (AREA_WIDTH - width) / groupCount;
    const y = firstRowY + rowIndex * rowPitch + blockIndex * blockGap;
    return slots.map(({ item, x, longEdge, groupIndex }) => ({
      item,
      x: x + (groupIndex + alignment) * spareWidthPerGroup,
      y,
      longEdge,
    }));
  });
}
