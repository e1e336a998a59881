import sumBy from "lodash/sumBy";
import { AREA_WIDTH, findLargestSize, fitLongEdge } from "./layoutArea";

// The ratios are relative to `itemHeight`.
const MAX_ITEM_WIDTH_RATIO = 1.35;
const ITEM_GAP_RATIO = 0.08;
const GROUP_GAP_RATIO = 0.45;

/** A group of up to this many magnets starts a new row when the current one would split it. */
const MAX_UNSPLIT_COUNT = 3;

function measureItem(item, itemHeight) {
  const longEdge = fitLongEdge(item.aspectRatio, itemHeight * MAX_ITEM_WIDTH_RATIO, itemHeight);
  return { item, longEdge, width: longEdge * Math.min(1, item.aspectRatio) };
}

/**
 * Flows `groups` into rows `{ width, groupCount, slots }`. A slot's `x` and `groupIndex` are
 * relative to its row.
 */
export function wrapRows(groups, itemHeight, maxWidth = AREA_WIDTH) {
  const itemGap = itemHeight * ITEM_GAP_RATIO;
  const rows = [];
  let row = { width: Infinity };
  for (const group of groups) {
    const boxes = group.map((item) => measureItem(item, itemHeight));
    boxes.forEach(({ item, longEdge, width }, index) => {
      const startsGroup = index === 0;
      const gap = startsGroup ? itemHeight * GROUP_GAP_RATIO : itemGap;
      const requiredWidth =
        startsGroup && group.length <= MAX_UNSPLIT_COUNT
          ? sumBy(boxes, "width") + (group.length - 1) * itemGap
          : width;
      if (row.width + gap + requiredWidth > maxWidth) {
        row = { width, groupCount: 1, slots: [] };
        rows.push(row);
      } else {
        row.width += gap + width;
        row.groupCount += startsGroup ? 1 : 0;
      }
      row.slots.push({ item, x: row.width - width / 2, longEdge, groupIndex: row.groupCount - 1 });
    });
  }
  return rows;
}

/** Like `wrapRows`, at the least width that adds no row, so that the last row is not left short. */
export function wrapEvenRows(groups, itemHeight) {
  const rows = wrapRows(groups, itemHeight);
  if (rows.length === 1) {
    return rows;
  }
  const wrapWithInset = (inset) => wrapRows(groups, itemHeight, AREA_WIDTH - inset);
  return wrapWithInset(
    findLargestSize(AREA_WIDTH / 2, (inset) => wrapWithInset(inset).length === rows.length),
  );
}
