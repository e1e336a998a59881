import uniqWith from "lodash/uniqWith";
import sortBy from "lodash/sortBy";
import { getOverlapShare, intersectBoxes, padBox, scaleBox } from "../box";
import { averageCells, CELL_PIXELS } from "./surfaceModel";

// Weaker evidence proposes no region.
export const FAINT_EDGE_DEVIATIONS = 4;
export const FAINT_COLOR_DEVIATIONS = 3;

const MIN_EDGE_SHARE_OF_CELL = 0.1;
const MIN_CELL_COUNT = 10;
const MARGIN_CELLS = 1;

/**
 * Returns a box of whole cells, in working pixels, around each group of cells that has some `edge`
 * or `cellColor` evidence. The rest of the photo is bare surface. No box lies inside another.
 */
export function findSearchBoxes(cv, edge, cellColor) {
  const edgeCoverage = averageCells(cv, cv.compareValues(edge, ">", FAINT_EDGE_DEVIATIONS));
  const cellMask = cv.getMaximum(
    cv.compareValues(edgeCoverage, ">", 255 * MIN_EDGE_SHARE_OF_CELL),
    cv.compareValues(cellColor, ">", FAINT_COLOR_DEVIATIONS),
  );
  const frame = { x: 0, y: 0, width: cellMask.width, height: cellMask.height };
  const boxes = cv
    .labelComponents(cellMask)
    .components.filter(({ area }) => area >= MIN_CELL_COUNT)
    .map((cells) => scaleBox(intersectBoxes(padBox(cells, MARGIN_CELLS), frame), CELL_PIXELS));
  const largestFirst = sortBy(boxes, ({ width, height }) => -width * height);
  return uniqWith(largestFirst, (box, largerBox) => getOverlapShare(box, largerBox) === 1);
}
