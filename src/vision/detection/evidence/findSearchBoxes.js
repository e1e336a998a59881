import clamp from "lodash/clamp";
import sortBy from "lodash/sortBy";
import uniqWith from "lodash/uniqWith";
import { getFrameBox, getOverlapFraction, intersectBoxes, padBox, scaleBox } from "../box";
import { CELL_PIXELS } from "./workingImage";

// The edge threshold follows the frame: weak lines count on a plain door, but not on marble.
const EDGE_THRESHOLD = { frameRatio: 3.5, minDeviations: 1.5, maxDeviations: 4 };
const STRONG_EDGE_DEVIATIONS = 12;
const MIN_COLOR_DEVIATIONS = 3;
const MIN_CELL_COUNT = 10;
const MARGIN_CELLS = 1;

function getEdgeThreshold(cv, edge, frameMask) {
  const { frameRatio, minDeviations, maxDeviations } = EDGE_THRESHOLD;
  // A handle or a door's edge in the frame is not texture.
  const textureMask = cv.getMinimum(frameMask, cv.compareValues(edge, "<", maxDeviations));
  const [frameMean] = cv.getChannelMeans(edge, textureMask);
  return clamp(frameRatio * frameMean, minDeviations, maxDeviations);
}

/** A weak line counts only where it encloses something, which grain and veins rarely do. */
function findCellMask(cv, { coarseEdge, frameMask, cellColor }) {
  const findEdgeCells = (threshold) => {
    const edgeMask = cv.compareValues(coarseEdge, ">", threshold);
    return cv.compareValues(cv.resizeMatrix(edgeMask, cellColor, "area"), ">", 0);
  };
  const strongMask = cv.getMaximum(
    findEdgeCells(STRONG_EDGE_DEVIATIONS),
    cv.compareValues(cellColor, ">", MIN_COLOR_DEVIATIONS),
  );
  const weakMask = findEdgeCells(getEdgeThreshold(cv, coarseEdge, frameMask));
  const enclosedMask = cv.fillHoles(cv.getMaximum(weakMask, strongMask));
  return cv.getMaximum(cv.applyMorphology(enclosedMask, "open", 1, "square"), strongMask);
}

/**
 * Returns a box of whole cells, in working pixels, around each group of cells that has evidence
 * of a magnet. The rest is bare surface. No box lies inside another.
 */
export function findSearchBoxes(cv, coarseEvidence) {
  const cellMask = findCellMask(cv, coarseEvidence);
  const frame = getFrameBox(cellMask);
  const boxes = cv
    .labelComponents(cellMask)
    .components.filter(({ area }) => area >= MIN_CELL_COUNT)
    .map((cells) => scaleBox(intersectBoxes(padBox(cells, MARGIN_CELLS), frame), CELL_PIXELS));
  const largestFirst = sortBy(boxes, ({ width, height }) => -width * height);
  return uniqWith(largestFirst, (box, largerBox) => getOverlapFraction(box, largerBox) === 1);
}
