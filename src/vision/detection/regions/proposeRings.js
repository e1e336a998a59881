const RIDGE_WINDOW_PIXELS = 5;
const MIN_RIDGE_TO_MEAN_RATIO = 1.1;
const FLANK_DEPTH_PIXELS = 2;
// The fraction of a square, out of 255, in one corner. Ignoring it makes the square act as a disc.
const BOX_CORNER_LEVELS = 12;
const MIN_CONTOUR_POINT_COUNT = 60;

/** A mask of the pixels where `edge` exceeds its local mean, which excludes an edge's flanks. */
export function findRidges(cv, edge) {
  return cv.runInScope(() => {
    const localMean = cv.applyBoxBlur(edge, RIDGE_WINDOW_PIXELS);
    return cv.compareValues(edge, ">", cv.scaleValues(localMean, MIN_RIDGE_TO_MEAN_RATIO));
  });
}

// A box blur costs the same at any radius, unlike morphology with a disc.
function erodeMask(cv, mask, radius) {
  return cv.compareValues(cv.applyBoxBlur(mask, 2 * radius + 1), ">", 255 - BOX_CORNER_LEVELS);
}

function dilateMask(cv, mask, radius) {
  return cv.compareValues(cv.applyBoxBlur(mask, 2 * radius + 1), ">", BOX_CORNER_LEVELS);
}

function openMask(cv, mask, radius) {
  return radius === 1
    ? cv.applyMorphology(mask, "open", radius)
    : dilateMask(cv, erodeMask(cv, mask, radius), radius);
}

/** Everything that edges and colour enclose, less the outer flank of the enclosing edge. */
function getEnclosedMask(cv, { edge, ridgeMask, colorMask }, { minEdge, gapRadius = 0 }) {
  const edgeMask = cv.compareValues(edge, ">", minEdge);
  const addColor = (mask) => (colorMask ? cv.getMaximum(mask, colorMask) : mask);
  const barrier = addColor(edgeMask);
  const filled = cv.fillHoles(gapRadius > 0 ? dilateMask(cv, barrier, gapRadius) : barrier);
  const interior = erodeMask(cv, filled, gapRadius + FLANK_DEPTH_PIXELS);
  return cv.getMaximum(interior, addColor(cv.getMinimum(edgeMask, ridgeMask)));
}

/** Turns a contour of OpenCV, found in a crop at `origin`, into a ring of pixel centres. */
export function convertContourToRing(contour, origin) {
  return contour.map(({ x, y }) => ({ x: origin.x + x + 0.5, y: origin.y + y + 0.5 })).reverse();
}

/** The rings around the regions that one `level` of thresholds finds in the maps of `box`. */
export function proposeRings(cv, { box, edge, color, ridgeMask }, level) {
  const { minEdge, minColor, openingRadius } = level;
  return cv.runInScope(() => {
    const colorMask = minColor && cv.compareValues(color, ">", minColor);
    const mask = minEdge
      ? getEnclosedMask(cv, { edge, ridgeMask, colorMask }, level)
      : cv.fillHoles(colorMask);
    return cv
      .findContours(openMask(cv, mask, openingRadius))
      .filter((contour) => contour.length >= MIN_CONTOUR_POINT_COUNT)
      .map((contour) => convertContourToRing(contour, box));
  });
}
