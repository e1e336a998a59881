import { readSharpness } from "./readSharpness";
import { createRays, snapRing } from "./snapRing";

const RAY_LAYOUT = { spacingPixels: 5, maxRayCount: 300, smoothingCount: 1 };
const INWARD_REACH_WORKING_PIXELS = 4;
const OUTWARD_REACH_PIXELS = 5;
const NOISE_DEVIATIONS = 10;

// Scores are in units of sharpness, where a crisp edge is worth 1.
const STRENGTH_WEIGHT = 0.3;
const HALF_STRENGTH_DEVIATIONS = 40;
const CROSSED_EDGE_PENALTY = 0.7;
const MIN_CROSSED_SHARPNESS = 0.15;
const LOST_COLOR_PENALTY_PER_PIXEL = 0.15;
const INWARD_PENALTY_PER_PIXEL = 0.004;
const OUTWARD_PENALTY_PER_PIXEL = 0.03;
const STEP_PENALTY = 0.1;

const MAGNET_COLOR_DEVIATIONS = 7;
// Colour evidence spreads this far beyond a magnet.
const COLOR_BLEED_WORKING_PIXELS = 1.5;

/** Scores each offset as the outermost crisp edge: one with no edge or magnet colour outside it. */
function scoreOffsets(ray, firstOffset, { readProfile, readColor, shrinkRay, scale }) {
  const span = { firstOffset, lastOffset: OUTWARD_REACH_PIXELS, noiseDeviations: NOISE_DEVIATIONS };
  const { edges, sharpnesses } = readSharpness(readProfile, ray, span);
  const workingRay = shrinkRay(ray);
  const scores = new Array(edges.length);
  let crossedSharpness = MIN_CROSSED_SHARPNESS;
  let lostPixelCount = 0;
  for (let index = edges.length - 1; index >= 0; index -= 1) {
    const offset = firstOffset + index;
    if (offset <= 0 && sharpnesses[index + 3] > crossedSharpness) {
      crossedSharpness = sharpnesses[index + 3];
    }
    if (
      offset < -1 &&
      (lostPixelCount > 0 ||
        readColor(workingRay, offset * scale + COLOR_BLEED_WORKING_PIXELS) >
          MAGNET_COLOR_DEVIATIONS)
    ) {
      lostPixelCount += 1;
    }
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
export function snapToSilhouette(ring, photo) {
  const rays = createRays(ring, RAY_LAYOUT);
  const firstOffset = -Math.round(INWARD_REACH_WORKING_PIXELS / photo.scale);
  const scoreRows = rays.map((ray) => scoreOffsets(ray, firstOffset, photo));
  return snapRing(rays, scoreRows, firstOffset, STEP_PENALTY);
}
