import mean from "lodash/mean";
import sortBy from "lodash/sortBy";
import times from "lodash/times";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import { createBox, growBoxes, separateBoxes } from "./boxSpacing";
import { AREA_HEIGHT, AREA_WIDTH, clampLongEdge, getEqualShareEdge } from "./layoutArea";

const MAX_ROTATION_DEGREES = 15;
/** The furthest that a point moves from its cell's centre, as a fraction of the cell. */
const MAX_JITTER_RATIO = 0.18;
/** The edge of a square magnet, relative to that of an equal share of the area. */
const SIZE_RATIO = 0.78;
const MAX_SIZE = 0.56;
const SPACE_FILL_RATIO = 0.98;

/** Returns a point in each cell of a brick pattern, in reading order. */
function createJitteredPoints(pointCount, rowCount, getRandomOffset) {
  const countPointsBefore = (rowIndex) => Math.round((rowIndex * pointCount) / rowCount);
  const countColumns = (rowIndex) => countPointsBefore(rowIndex + 1) - countPointsBefore(rowIndex);
  const staggeredParity = getRandomOffset(1) > 0 ? 1 : 0;

  return times(rowCount, (rowIndex) => {
    const columnCount = countColumns(rowIndex);
    // Rows of different lengths interleave by themselves; equal ones are offset by half a cell.
    const hasEqualNeighbor = [rowIndex - 1, rowIndex + 1].some(
      (index) => index >= 0 && index < rowCount && countColumns(index) === columnCount,
    );
    const staggerRatio = hasEqualNeighbor ? 0.5 : 0;
    const firstColumnX = 0.5 + (rowIndex % 2 === staggeredParity ? staggerRatio : 0);
    const cellWidth = AREA_WIDTH / (columnCount + staggerRatio);
    return times(columnCount, (columnIndex) => ({
      x: (firstColumnX + columnIndex + getRandomOffset(MAX_JITTER_RATIO)) * cellWidth,
      y: (0.5 + rowIndex + getRandomOffset(MAX_JITTER_RATIO)) * (AREA_HEIGHT / rowCount),
    }));
  }).flat();
}

/** Shuffled and turned, at similar sizes, as large as the neighbours of each magnet allow. */
export function arrangeScatter(items, seed) {
  const generator = mersenne(seed);
  const getRandomOffset = (maxOffset) => (2 * uniformFloat64(generator) - 1) * maxOffset;
  const shareEdge = getEqualShareEdge(items.length);
  const rowCount = Math.min(items.length, Math.ceil(AREA_HEIGHT / shareEdge));
  const points = createJitteredPoints(items.length, rowCount, getRandomOffset);
  const initialBoxes = sortBy(items, () => getRandomOffset(1)).map((item, index) =>
    createBox(item, points[index], getRandomOffset(MAX_ROTATION_DEGREES)),
  );
  // A first round at a size that is too large measures the size that these shapes can reach.
  const trialSize = Math.min(MAX_SIZE, shareEdge * SIZE_RATIO);
  const trialBoxes = separateBoxes(initialBoxes, trialSize);
  const maxSize = clampLongEdge((trialSize + mean(growBoxes(trialBoxes, trialSize))) / 2);
  const boxes = separateBoxes(trialBoxes, maxSize);
  const sizes = growBoxes(boxes, maxSize);

  return boxes.map(({ item, x, y, rotation, elongation }, index) => {
    const longEdge = clampLongEdge(sizes[index] * elongation * SPACE_FILL_RATIO);
    return { item, x, y, longEdge, rotation };
  });
}
