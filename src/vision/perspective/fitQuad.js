import maxBy from "lodash/maxBy";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import { createLine, getLinePosition, intersectLines } from "@/utils/geometry/line";
import {
  getBorderDistance,
  getCrossProduct,
  getDistance,
  getMeanPoint,
} from "@/utils/geometry/point";
import {
  getPolygonArea,
  mapEdges,
  orientClockwise,
  resamplePolygon,
} from "@/utils/geometry/polygon";
import { isConvexQuad } from "@/utils/geometry/quad";
import { findSeedLine, fitSide } from "./fitSide";
import { removeAppendages } from "./removeAppendages";

const SAMPLE_COUNT = 320;
const CORNER_SEARCH_PASS_COUNT = 3;
const MIN_SIDE_POINT_COUNT = 8;
const FRAME_MARGIN_PX = 2;

// Fractions of the outline's size, the square root of its area.
const CORNER_MARGIN_RATIO = 0.02;
const MAX_ROUGHNESS_RATIO = 0.022;
const MAX_STRAIGHT_ROUGHNESS_RATIO = 0.008;
const MAX_FLAWED_ROUGHNESS_RATIO = 0.045;

// A rounded corner of radius r lies (√2 − 1) r from the intersection of its two sides.
const RADIUS_PER_CORNER_GAP = 1 / (Math.SQRT2 - 1);
const MAX_CORNER_FRACTION_OF_SIDE = 0.22;
const MIN_BODY_FRACTION = 0.6;
const MAX_AREA_MISMATCH = 0.09;

/** The samples from index `start` up to but excluding `end`, wrapping around. */
function getArc(samples, start, end) {
  return end > start
    ? samples.slice(start, end)
    : samples.slice(start).concat(samples.slice(0, end));
}

/** The index between `start` and `end` whose sample makes the largest triangle with theirs. */
function findApexIndex(samples, start, end) {
  let apexIndex = start;
  let maxArea = -Infinity;
  for (let index = (start + 1) % SAMPLE_COUNT; index !== end; index = (index + 1) % SAMPLE_COUNT) {
    const area = getCrossProduct(samples[start], samples[index], samples[end]);
    if (area > maxArea) {
      apexIndex = index;
      maxArea = area;
    }
  }
  return apexIndex;
}

/** Splits the samples into four arcs at the vertices of the largest inscribed quad. */
function splitAtCorners(samples) {
  const center = getMeanPoint(samples);
  const farthest = samples.indexOf(maxBy(samples, (sample) => getDistance(sample, center)));
  const indexes = range(4).map((corner) => (farthest + (corner * SAMPLE_COUNT) / 4) % SAMPLE_COUNT);
  for (let step = 1; step <= 4 * CORNER_SEARCH_PASS_COUNT; step += 1) {
    indexes[step % 4] = findApexIndex(samples, indexes[(step + 3) % 4], indexes[(step + 1) % 4]);
  }
  return mapEdges(indexes, (start, end) => getArc(samples, start, end));
}

/** `fitArc(points)` returns a side, which has at least a `line`. */
function fitSides(arcs, fitArc) {
  if (arcs.some((arc) => arc.length < MIN_SIDE_POINT_COUNT)) {
    return null;
  }
  const sides = arcs.map(fitArc);
  const corners = sides.map(({ line }, index) => intersectLines(sides.at(index - 1).line, line));
  return isConvexQuad(corners) ? { corners, sides } : null;
}

function trimRoundedCorners(arcs, corners, size) {
  const gaps = corners.map((corner, index) =>
    Math.min(
      ...arcs
        .at(index - 1)
        .concat(arcs[index])
        .map((point) => getDistance(point, corner)),
    ),
  );
  // The second largest, because one corner may be chipped or outside the frame.
  const radius = RADIUS_PER_CORNER_GAP * sortBy(gaps)[2];
  return mapEdges(corners, (start, end, index) => {
    const line = createLine(start, end);
    const length = getDistance(start, end);
    const margin = Math.min(
      radius + CORNER_MARGIN_RATIO * size,
      MAX_CORNER_FRACTION_OF_SIDE * length,
    );
    return arcs[index].filter(
      (point) => Math.abs(getLinePosition(line, point) - length / 2) < length / 2 - margin,
    );
  });
}

/** All four sides may be slightly wavy, or one may have a flaw if the others are straight. */
function hasEvenSides(sides, size) {
  const [secondLargest, largest] = sortBy(sides.map(({ roughness }) => roughness / size)).slice(2);
  const hasThreeStraightSides = secondLargest < MAX_STRAIGHT_ROUGHNESS_RATIO;
  return largest < (hasThreeStraightSides ? MAX_FLAWED_ROUGHNESS_RATIO : MAX_ROUGHNESS_RATIO);
}

/**
 * One uneven side may be a flaw in the outline. Two mean a sculpted shape, whose straight sides
 * need not be at right angles either.
 */
function raiseAngleErrors(sides) {
  const secondLargest = sortBy(sides, "angleError")[2].angleError;
  return sides.map((side) => ({ ...side, angleError: Math.max(side.angleError, secondLargest) }));
}

/**
 * Fits four lines to `outline` and intersects them, which gives sub-pixel corners even where the
 * magnet's own are rounded. Returns `{ corners, sides }`, clockwise, where side `index` starts at
 * corner `index`, or null when four lines do not explain the outline.
 */
export function fitQuad(outline, photoSize) {
  const body = removeAppendages(resamplePolygon(outline, SAMPLE_COUNT));
  const samples = orientClockwise(resamplePolygon(body, SAMPLE_COUNT));
  const area = getPolygonArea(samples);
  const size = Math.sqrt(area);
  if (area <= MIN_BODY_FRACTION * getPolygonArea(outline)) {
    return null;
  }

  // Where the outline follows the border of the photo, it is not an edge of the magnet.
  const arcs = splitAtCorners(samples).map((arc) =>
    arc.filter((point) => getBorderDistance(point, photoSize) > FRAME_MARGIN_PX),
  );
  const roughQuad = fitSides(arcs, (arc) => ({ line: findSeedLine(arc) }));
  const quad = roughQuad && fitSides(trimRoundedCorners(arcs, roughQuad.corners, size), fitSide);
  const explainsOutline =
    quad !== null &&
    hasEvenSides(quad.sides, size) &&
    Math.abs(area / getPolygonArea(quad.corners) - 1) < MAX_AREA_MISMATCH;
  return explainsOutline ? { ...quad, sides: raiseAngleErrors(quad.sides) } : null;
}
