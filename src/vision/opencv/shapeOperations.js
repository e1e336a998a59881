import { LINE_8_CONNECTED } from "./codes";
import { createFilledMatrix } from "./matrixOperations";

const RETRIEVE_EXTERNAL = 0;
const CHAIN_APPROXIMATION_NONE = 1;
const STATISTIC_COUNT = 5;

function createContour(context, points) {
  const coordinates = [];
  for (const { x, y } of points) {
    coordinates.push(Math.round(x), Math.round(y));
  }
  return context.trackHandle(context.backend.createContour(coordinates));
}

function readContour(context, handle) {
  const coordinates = context.backend.readMatrix(handle, "int32");
  const points = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push({ x: coordinates[index], y: coordinates[index + 1] });
  }
  return points;
}

/** Returns the outer boundary of each region of `mask` as the indexes of its boundary pixels. */
export function findContours(context, mask) {
  const vector = context.createVector();
  const hierarchy = context.trackHandle(context.backend.createEmptyMatrix());
  const modes = [RETRIEVE_EXTERNAL, CHAIN_APPROXIMATION_NONE];
  context.invoke("findContoursWithHierarchy", mask.handle, vector, hierarchy, ...modes);
  return context.readVector(vector).map((handle) => readContour(context, handle));
}

/** Rounds the vertices to integers, then drops those within `tolerance` (Douglas–Peucker). */
export function simplifyPolygon(context, points, tolerance) {
  const output = context.trackHandle(context.backend.createEmptyMatrix());
  context.invoke("approxPolyDP", createContour(context, points), output, tolerance, true);
  return readContour(context, output);
}

/**
 * Returns a mask of `polygons` by the even-odd rule. Vertices are rounded to pixel indexes, and
 * boundary pixels are included.
 */
export function fillPolygons(context, { width, height }, polygons) {
  const mask = createFilledMatrix(context, { width, height, depth: "uint8" }, 0);
  const contours = polygons.map((points) => createContour(context, points));
  const color = context.createScalar(255);
  context.invoke("fillPoly", mask.handle, context.createVector(contours), color, LINE_8_CONNECTED);
  return mask;
}

/** The bounding box of the nonzero pixels. Its size is 0 × 0 when there are none. */
export function getMaskBounds(context, mask) {
  return context.backend.readRect(context.trackHandle(context.invoke("boundingRect", mask.handle)));
}

/**
 * Labels the 8-connected regions of `mask`. Returns the "int32" matrix `labels` (0 for the
 * background) and `components`, each `{ label, x, y, width, height, area }`.
 */
export function labelComponents(context, mask) {
  const labels = context.createOutput({ ...mask, depth: "int32" });
  const statistics = context.trackHandle(context.backend.createEmptyMatrix());
  const centroids = context.trackHandle(context.backend.createEmptyMatrix());
  context.invoke("connectedComponentsWithStats", mask.handle, labels.handle, statistics, centroids);
  const values = context.backend.readMatrix(statistics, "int32");
  const components = Array.from({ length: values.length / STATISTIC_COUNT - 1 }, (_, index) => {
    const label = index + 1;
    const [x, y, width, height, area] = values.subarray(label * STATISTIC_COUNT);
    return { label, x, y, width, height, area };
  });
  return { labels, components };
}
