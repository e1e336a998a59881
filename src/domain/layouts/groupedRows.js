import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import {
  AREA_HEIGHT,
  AREA_WIDTH,
  findLargestSize,
  fitLongEdge,
  getEqualShareEdge,
  MIN_LONG_EDGE,
} from "./layoutArea";

// The ratios are relative to `itemHeight`.
const MAX_ITEM_WIDTH_RATIO = 1.35;
const ITEM_GAP_RATIO = 0.1;
const GROUP_GAP_RATIO = 0.55;
const MIN_ROW_GAP_RATIO = 0.16;
const MAX_EXTRA_GAP_RATIO = 0.5;

const MAX_ITEM_HEIGHT = 0.6;

/** A group of up to this many magnets starts a new row when the current one would split it. */
const MAX_UNSPLIT_COUNT = 3;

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

function measureItem(item, itemHeight) {
  const longEdge = fitLongEdge(item.aspectRatio, itemHeight * MAX_ITEM_WIDTH_RATIO, itemHeight);
  return { item, longEdge, width: longEdge * Math.min(1, item.aspectRatio) };
}

/** Flows `groups` into rows `{ width, slots }`. A slot's `x` is relative to its row. */
function wrapRows(groups, itemHeight) {
  const itemGap = itemHeight * ITEM_GAP_RATIO;
  const rows = [];
  let row = { width: Infinity };
  for (const group of groups) {
    const boxes = group.map((item) => measureItem(item, itemHeight));
    const groupWidth = sumBy(boxes, ({ width }) => width + itemGap) - itemGap;
    boxes.forEach(({ item, longEdge, width }, index) => {
      const gap = index === 0 ? itemHeight * GROUP_GAP_RATIO : itemGap;
      const requiredWidth = index === 0 && group.length <= MAX_UNSPLIT_COUNT ? groupWidth : width;
      if (row.width + gap + requiredWidth > AREA_WIDTH) {
        row = { width, slots: [] };
        rows.push(row);
      } else {
        row.width += gap + width;
      }
      row.slots.push({ item, x: row.width - width / 2, longEdge });
    });
  }
  return rows;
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

  const unwrapped = fitBlocks(groupBlocks, maxItemHeight, groups.length);
  if (groups.length > 1 && isLegible(unwrapped)) {
    return unwrapped;
  }
  const wrapped = fitBlocks(groupBlocks, maxItemHeight);
  const shared = fitBlocks([groups], maxItemHeight);
  const isSharedLarger = shared.itemHeight >= wrapped.itemHeight * MIN_SHARED_ROW_GAIN;
  return isSharedLarger && !isLegible(wrapped) ? shared : wrapped;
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
 * `getBlockLeft(blockWidths, blockIndex)` returns the left edge of a block's rows.
 */
export function arrangeGroupedRows(groups, getBlockLeft) {
  const { blocks, itemHeight } = chooseBlocks(groups);
  const blockRows = blocks.map((block) => wrapRows(block, itemHeight));
  const blockWidths = blockRows.map((rows) => Math.max(...rows.map(({ width }) => width)));
  const allRows = blockRows.flatMap((rows, blockIndex) =>
    rows.map(({ slots }) => ({ slots, blockIndex })),
  );
  const { blockGap, rowPitch } = getRowSpacing(allRows.length, blocks.length, itemHeight);
  const firstRowY =
    (AREA_HEIGHT - (allRows.length - 1) * rowPitch - (blocks.length - 1) * blockGap) / 2;

  return allRows.flatMap(({ slots, blockIndex }, rowIndex) => {
    const left = getBlockLeft(blockWidths, blockIndex);
    const y = firstRowY + rowIndex * rowPitch + blockIndex * blockGap;
    return slots.map(({ item, x, longEdge }) => ({ item, x: left + x, y, longEdge }));
  });
}
