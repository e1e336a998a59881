import { readSharpness } from "./readSharpness";
import { createRays, snapRing } from "./snapRing";

const RAY_LAYOUT = { spacingPixels: 5, maxRayCount: 270, smoothingCount: 1 };
const SEARCH = { firstOffset: -14, lastOffset: 5, noiseDeviations: 10 };
const EDGE_WIDTH_PIXELS = 3;

// Scores are in units of sharpness, where a sharp edge is worth 1.
const STRENGTH_WEIGHT = 0.3;
const HALF_STRENGTH_DEVIATIONS = 40;
const CROSSED_EDGE_PENALTY = 0.7;
const MIN_CROSSED_SHARPNESS = 0.15;
const LOST_COLOR_PENALTY_PER_PIXEL = 0.15;
const INWARD_PENALTY_PER_PIXEL = 0.004;
const OUTWARD_PENALTY_PER_PIXEL = 0.03;
const STEP_PENALTY = 0.1;

const MAGNET_COLOR_DEVIATIONS = 7;
const MAGNET_TO_INNER_COLOR_RATIO = 0.2;
// Colour evidence spreads this far beyond a magnet.
const COLOR_BLEED_WORKING_PIXELS = 1.5;

/** The outermost offset inside the ring that has a magnet's colour. */
function findColorOffset(ray, { readColor, convertToWorkingRay, scale }) {
  const workingRay = convertToWorkingRay(ray);
  const innerColor = readColor(workingRay, SEARCH.firstOffset * scale);
  const minColor = Math.max(MAGNET_COLOR_DEVIATIONS, MAGNET_TO_INNER_COLOR_RATIO * innerColor);
  for (let offset = -2; offset >= SEARCH.firstOffset; offset -= 1) {
    const color = readColor(workingRay, offset * scale + COLOR_BLEED_WORKING_PIXELS);
    if (color > minColor) return offset;
  }
  return -Infinity;
}

/** Scores each offset as the outermost sharp edge: one with no edge or magnet colour outside it. */
function scoreOffsets(ray, photoReader) {
  const { edges, sharpnesses } = readSharpness(photoReader.readProfile, ray, SEARCH);
  const colorOffset = findColorOffset(ray, photoReader);
  const scores = new Array(edges.length);
  let crossedSharpness = MIN_CROSSED_SHARPNESS;
  for (let index = edges.length - 1; index >= 0; index -= 1) {
    const offset = SEARCH.firstOffset + index;
    if (offset <= 0 && sharpnesses[index + EDGE_WIDTH_PIXELS] > crossedSharpness) {
      crossedSharpness = sharpnesses[index + EDGE_WIDTH_PIXELS];
    }
    const lostPixelCount = offset <= colorOffset ? colorOffset - offset + 1 : 0;
    scores[index] =
      sharpnesses[index] +
      (STRENGTH_WEIGHT * edges[index]) / (edges[index] + HALF_STRENGTH_DEVIATIONS) -
      CROSSED_EDGE_PENALTY * crossedSharpness -
      LOST_COLOR_PENALTY_PER_PIXEL * lostPixelCount -
      (offset > 0 ? OUTWARD_PENALTY_PER_PIXEL : -INWARD_PENALTY_PER_PIXEL) * offset;
  }
  return scores;
}

/** Moves a coarse `ring` off any shadow and onto the magnet's outer edge. */
export function snapToSilhouette(ring, photoReader) {
  const rays = createRays(ring, RAY_LAYOUT);
  const scoreRows = rays.map((ray) => scoreOffsets(ray, photoReader));
  return snapRing(rays, scoreRows, SEARCH.firstOffset, STEP_PENALTY);
}
