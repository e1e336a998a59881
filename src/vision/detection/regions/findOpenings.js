import maxBy from "lodash/maxBy";
import { subtractPoints } from "@/utils/geometry/point";
import { getBoundingBox, getPolygonArea, isPointInPolygon } from "@/utils/geometry/polygon";
import { getQuantile, getFraction } from "@/utils/statistics";
import { getRay, getSpreadIndexes } from "../ring";
import { convertContourToRing } from "./proposeRings";

const MAX_PIXEL_COLOR_DEVIATIONS = 5;
const MAX_MEAN_COLOR_DEVIATIONS = 2;
const OUTLINE_MARGIN_PIXELS = 2;
const MIN_CONTOUR_POINT_COUNT = 10;
const MIN_AREA_FRACTION = 0.002;
const MIN_REMAINING_AREA_FRACTION = 0.8;

const RIM_RAY_COUNT = 24;
const MIN_RIM_COLOR_DEVIATIONS = 7;
const MIN_RIM_FRACTION = 0.65;
const RIM_EDGE_QUANTILE = 0.35;
const MIN_RIM_EDGE_DEVIATIONS = 10;
const MAX_INNER_TO_RIM_EDGE_RATIO = 0.25;
const LIT_QUANTILE = 0.1;
// In log brightness: the best lit part of an opening is about as bright as the surface.
const LIT_DARKNESS = { min: -0.13, max: 0.22 };

// Convex magnets are mostly prints, in which a patch of the surface's colour is rarely an opening.
const CONVEX = {
  minSolidity: 0.93,
  minRimFraction: 0.9,
  minShading: 0.2,
  maxLitDarkness: 0.1,
  minAreaFraction: 0.02,
};

function measureRim(ring, { readColor, readEdge, readDarkness }) {
  const rays = getSpreadIndexes(ring, RIM_RAY_COUNT).map((index) => getRay(ring, index, 2));
  const darknesses = rays.map((ray) => readDarkness(ray, -1.5));
  const edges = rays.map((ray) => Math.max(readEdge(ray, 0), readEdge(ray, 1), readEdge(ray, 2)));
  const isMagnet = (ray) =>
    Math.max(readColor(ray, 2), readColor(ray, 3)) > MIN_RIM_COLOR_DEVIATIONS;
  const litDarkness = getQuantile(darknesses, LIT_QUANTILE);
  return {
    magnetFraction: getFraction(rays, isMagnet),
    edge: getQuantile(edges, RIM_EDGE_QUANTILE),
    litDarkness,
    shading: getQuantile(darknesses, 1 - LIT_QUANTILE) - litDarkness,
  };
}

function isOpeningRim({ magnetFraction, edge, litDarkness, shading }, isConvex) {
  return (
    magnetFraction > MIN_RIM_FRACTION &&
    edge > MIN_RIM_EDGE_DEVIATIONS &&
    litDarkness > LIT_DARKNESS.min &&
    litDarkness < LIT_DARKNESS.max &&
    (!isConvex ||
      (magnetFraction > CONVEX.minRimFraction &&
        shading > CONVEX.minShading &&
        litDarkness < CONVEX.maxLitDarkness))
  );
}

function showsSurface(cv, contour, crop, rim) {
  const mask = cv.applyMorphology(cv.fillPolygons(crop, [contour]), "erode", 1);
  const maxEdge = Math.max(MIN_RIM_EDGE_DEVIATIONS, MAX_INNER_TO_RIM_EDGE_RATIO * rim.edge);
  return (
    cv.getChannelMeans(crop.color, mask)[0] < MAX_MEAN_COLOR_DEVIATIONS &&
    cv.getChannelMeans(crop.edge, mask)[0] < maxEdge
  );
}

function cropEvidence(cv, ring, evidence) {
  const box = getBoundingBox(ring);
  const bounds = {
    x: Math.floor(box.x),
    y: Math.floor(box.y),
    width: box.width + 1,
    height: box.height + 1,
  };
  const { color, edge } = evidence.cropMaps(bounds);
  return {
    ...bounds,
    color,
    edge,
    regionMask: cv.fillPolygons(bounds, [ring.map((point) => subtractPoints(point, box))]),
    surfaceMask: cv.compareValues(color, "<", MAX_PIXEL_COLOR_DEVIATIONS),
  };
}

function findOpeningContours(cv, region, crop, evidence) {
  const isConvex = region.solidity > CONVEX.minSolidity;
  const minAreaFraction = isConvex ? CONVEX.minAreaFraction : MIN_AREA_FRACTION;
  const surfaceFraction = cv.getChannelMeans(crop.surfaceMask, crop.regionMask)[0] / 255;
  if (surfaceFraction < minAreaFraction) return [];

  const minArea = minAreaFraction * region.area;
  const interior = cv.applyMorphology(crop.regionMask, "erode", OUTLINE_MARGIN_PIXELS, "square");
  return cv
    .findContours(cv.applyMorphology(cv.getMinimum(crop.surfaceMask, interior), "open", 1))
    .filter(
      (contour) => contour.length >= MIN_CONTOUR_POINT_COUNT && getPolygonArea(contour) > minArea,
    )
    .filter((contour) => {
      const rim = measureRim(convertContourToRing(contour, crop), evidence);
      return isOpeningRim(rim, isConvex) && showsSurface(cv, contour, crop, rim);
    });
}

/**
 * Finds where the surface shows through `region`. Returns its `holes`, and its `ring` less the
 * openings that reach the outside through a narrow gap.
 */
export function findOpenings(cv, region, evidence) {
  return cv.runInScope(() => {
    const crop = cropEvidence(cv, region.ring, evidence);
    const contours = findOpeningContours(cv, region, crop, evidence);
    const holes = contours.map((contour) => convertContourToRing(contour, crop));
    if (holes.length === 0) return { ring: region.ring, holes };

    const dilatedOpenings = cv.applyMorphology(
      cv.fillPolygons(crop, contours),
      "dilate",
      OUTLINE_MARGIN_PIXELS + 1,
      "square",
    );
    const remainder = cv.subtractMatrices(
      crop.regionMask,
      cv.getMinimum(dilatedOpenings, crop.surfaceMask),
    );
    const ring = convertContourToRing(maxBy(cv.findContours(remainder), "length") ?? [], crop);
    if (getPolygonArea(ring) < MIN_REMAINING_AREA_FRACTION * region.area)
      return { ring: region.ring, holes };
    return { ring, holes: holes.filter(([point]) => isPointInPolygon(point, ring)) };
  });
}
