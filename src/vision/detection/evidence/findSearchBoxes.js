import clamp from "lodash/clamp";
import sortBy from "lodash/sortBy";
import uniqWith from "lodash/uniqWith";
import { getFrameBox, getOverlapShare, intersectBoxes, padBox, scaleBox } from "../box";
import { CELL_PIXELS } from "./workingImage";

// The edge threshold follows the frame: faint lines count on a plain door, but not on marble.
const EDGE_THRESHOLD = { frameRatio: 3.5, minDeviations: 1.5, maxDeviations: 6 };
const MIN_COLOR_DEVIATIONS = 3;
const MIN_CELL_COUNT = 10;
const MARGIN_CELLS = 1;

function findEdgeMask(cv, edge, frameMask) {
  const { frameRatio, minDeviations, maxDeviations } = EDGE_THRESHOLD;
  // A handle or a door's edge in the frame is not texture.
  const textureMask = cv.getMinimum(frameMask, cv.compareValues(edge, "<", maxDeviations));
  const [frameMean] = cv.getChannelMeans(edge, textureMask);
  return cv.compareValues(edge, ">", clamp(frameRatio * frameMean, minDeviations, maxDeviations));
}

/**
 * Returns a box of whole cells, in working pixels, around each group of cells that has evidence
 * in `coarseEdge` or `cellColor`. The rest is bare surface. No box lies inside another.
 */
export function findSearchBoxes(cv, { coarseEdge, frameMask, cellColor }) {
  const cellMask = cv.getMaximum(
    cv.resizeMatrix(findEdgeMask(cv, coarseEdge, frameMask), cellColor, "area"),
    cv.compareValues(cellColor, ">", MIN_COLOR_DEVIATIONS),
  );
  const frame = getFrameBox(cellMask);
  const boxes = cv
    .labelComponents(cellMask)
    .components.filter(({ area }) => area >= MIN_CELL_COUNT)
    .map((cells) => scaleBox(intersectBoxes(padBox(cells, MARGIN_CELLS), frame), CELL_PIXELS));
  const largestFirst = sortBy(boxes, ({ width, height }) => -width * height);
  return uniqWith(largestFirst, (box, largerBox) => getOverlapShare(box, largerBox) === 1);
}
