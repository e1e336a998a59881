import sortBy from "lodash/sortBy";
import times from "lodash/times";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import { clampNumber, getRotatedSize } from "@/domain/board/geometry";
import { fitSize } from "@/utils/fitSize";
import { growBoxes } from "./growBoxes";
import { AREA_HEIGHT, AREA_WIDTH, clampLongEdge, getEqualShareEdge } from "./layoutArea";

const MAX_ROTATION_DEGREES = 15;
/** The furthest that a point moves from its cell's centre, as a fraction of the cell. */
const MAX_JITTER_RATIO = 0.13;
const MAX_LONG_EDGE_RATIO = 0.92;
const MAX_LONG_EDGE = 0.75;
const SPACE_FILL_RATIO = 0.97;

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

/** Shuffled and turned, with each magnet as large as its neighbours allow. */
export function arrangeScatter(items, seed) {
  const generator = mersenne(seed);
  const getRandomOffset = (maxOffset) => (2 * uniformFloat64(generator) - 1) * maxOffset;
  const shareEdge = getEqualShareEdge(items.length);
  const rowCount = Math.min(items.length, Math.ceil(AREA_HEIGHT / shareEdge));
  const points = createJitteredPoints(items.length, rowCount, getRandomOffset);
  const boxes = sortBy(items, () => getRandomOffset(1)).map((item, index) => {
    const rotation = getRandomOffset(MAX_ROTATION_DEGREES);
    const { width, height } = getRotatedSize(fitSize(item.aspectRatio, 1), rotation);
    return { item, rotation, width, height, ...points[index] };
  });
  const longEdges = growBoxes(boxes, Math.min(MAX_LONG_EDGE, shareEdge * MAX_LONG_EDGE_RATIO));

  return boxes.map((box, index) => {
    const freeLongEdge = Math.min(
      longEdges[index] * SPACE_FILL_RATIO,
      (2 * Math.min(box.x, AREA_WIDTH - box.x)) / box.width,
      (2 * Math.min(box.y, AREA_HEIGHT - box.y)) / box.height,
    );
    const longEdge = clampLongEdge(freeLongEdge);
    const halfWidth = (box.width * longEdge) / 2;
    const halfHeight = (box.height * longEdge) / 2;
    return {
      item: box.item,
      x: clampNumber(box.x, halfWidth, AREA_WIDTH - halfWidth),
      y: clampNumber(box.y, halfHeight, AREA_HEIGHT - halfHeight),
      longEdge,
      rotation: box.rotation,
    };
  });
}
