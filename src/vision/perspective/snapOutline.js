// Where a magnet's picture matches the surface, its measured outline has small dents and bumps.
// An outline that is otherwise exactly a rounded rectangle or an ellipse is replaced by that shape.
// Wavy edges leave too few points on the shape, and tabs and notches deviate too far from it.
import mean from "lodash/mean";
import sortBy from "lodash/sortBy";
import sum from "lodash/sum";
import { createArc, createCircle, fitEllipse } from "@/utils/geometry/ellipse";
import { invertHomography, transformPoints } from "@/utils/geometry/homography";
import { addPoints, getDistance, ORIGIN, rotatePoint, scalePoint } from "@/utils/geometry/point";
import { getPolygonArea, resamplePolygon } from "@/utils/geometry/polygon";
import { getRectangleCorners } from "@/utils/geometry/quad";
import { getMedian } from "@/utils/statistics";

const SAMPLE_COUNT = 120;
const MIN_INLIER_FRACTION = 0.75;
const MIN_TOLERANCE_PX = 1;

// A long arc that is off the shape, such as a bowed side, is part of the design.
const ARC_SAMPLE_COUNT = SAMPLE_COUNT / 6;
const MIN_ARC_INLIER_FRACTION = 0.25;

// Fractions of the outline's size, the square root of its area.
const MIN_TOLERANCE_RATIO = 0.0025;
const MAX_DEFECT_RATIO = 0.05;

const UNIT_CIRCLE = createCircle(1);
const MAX_ELLIPSE_ERROR = 0.02;
const MAX_ELLIPSE_REFIT_COUNT = 6;
const OUTLIER_LIMIT_IN_MEDIANS = 4;

function getSize(outline) {
  return Math.sqrt(getPolygonArea(outline));
}

/** How far a point of `outline`, given in pixels, may be from the shape, relative to its size. */
export function getSnapTolerance(outline) {
  return Math.max(MIN_TOLERANCE_PX / getSize(outline), MIN_TOLERANCE_RATIO);
}

/** The smallest sum of ARC_SAMPLE_COUNT consecutive `values`, wrapping around. */
function getMinArcSum(values) {
  let arcSum = sum(values.slice(0, ARC_SAMPLE_COUNT));
  let minArcSum = arcSum;
  for (let start = 0; start < values.length; start += 1) {
    arcSum += values[(start + ARC_SAMPLE_COUNT) % values.length] - values[start];
    minArcSum = Math.min(minArcSum, arcSum);
  }
  return minArcSum;
}

function hasOnlySmallDefects(distances, size, tolerance) {
  const inliers = distances.map((distance) => Number(distance < tolerance * size));
  return (
    mean(inliers) >= MIN_INLIER_FRACTION &&
    getMinArcSum(inliers) >= MIN_ARC_INLIER_FRACTION * ARC_SAMPLE_COUNT &&
    Math.max(...distances) < MAX_DEFECT_RATIO * size
  );
}

/** The middle of an arc of radius r is (2 − √2) r from its corner, as a Manhattan distance. */
function getCornerRadius(outline, corner) {
  let minDistance = Infinity;
  for (const { x, y } of outline) {
    const distance = Math.abs(x - corner.x) + Math.abs(y - corner.y);
    minDistance = distance < minDistance ? distance : minDistance;
  }
  return minDistance / (2 - Math.SQRT2);
}

/** A corner may be rounder than the typical one, but a sharper one is a bump in the outline. */
function getCornerRadii(outline, bounds) {
  const radii = getRectangleCorners(bounds).map((corner) => getCornerRadius(outline, corner));
  const maxRadius = Math.min(bounds.width, bounds.height) / 2;
  return radii.map((radius) => Math.min(Math.max(radius, sortBy(radii)[1]), maxRadius));
}

function getDistanceToRoundedRectangle(point, { x, y, width, height }, radii) {
  const offsetX = point.x - x - width / 2;
  const offsetY = point.y - y - height / 2;
  const [leftRadius, rightRadius] = offsetY < 0 ? [radii[0], radii[1]] : [radii[3], radii[2]];
  const radius = offsetX < 0 ? leftRadius : rightRadius;
  const excessX = Math.abs(offsetX) - width / 2 + radius;
  const excessY = Math.abs(offsetY) - height / 2 + radius;
  const isAtCorner = excessX > 0 && excessY > 0;
  return Math.abs(
    (isAtCorner ? Math.hypot(excessX, excessY) : Math.max(excessX, excessY)) - radius,
  );
}

/** `outline` is a level front view, and `bounds` its four fitted sides. */
export function snapToRoundedRectangle(outline, bounds, tolerance) {
  const radii = getCornerRadii(outline, bounds);
  const distances = resamplePolygon(outline, SAMPLE_COUNT).map((point) =>
    getDistanceToRoundedRectangle(point, bounds, radii),
  );
  if (!hasOnlySmallDefects(distances, getSize(outline), tolerance)) {
    return outline;
  }
  return getRectangleCorners(bounds).flatMap((corner, index) => {
    const angle = (index * Math.PI) / 2;
    const radius = radii[index];
    const center = addPoints(corner, rotatePoint({ x: radius, y: radius }, angle));
    return createArc(radius, angle + Math.PI, Math.PI / 2).map((point) => addPoints(center, point));
  });
}

function projectOntoEllipse(points, { toUnitCircle }) {
  const circlePoints = transformPoints(toUnitCircle, points).map((point) =>
    scalePoint(point, 1 / getDistance(point, ORIGIN)),
  );
  return transformPoints(invertHomography(toUnitCircle), circlePoints);
}

function getPairDistances(points, otherPoints) {
  return points.map((point, index) => getDistance(point, otherPoints[index]));
}

/** Refits with the farthest samples moved onto the ellipse, where they no longer pull on it. */
function refitWithoutOutliers(samples, initialEllipse, minLimit) {
  let ellipse = initialEllipse;
  for (let iteration = 0; iteration < MAX_ELLIPSE_REFIT_COUNT; iteration += 1) {
    const projections = projectOntoEllipse(samples, ellipse);
    const distances = getPairDistances(samples, projections);
    const limit = Math.max(OUTLIER_LIMIT_IN_MEDIANS * getMedian(distances), minLimit);
    if (Math.max(...distances) < limit) {
      break;
    }
    ellipse = fitEllipse(
      samples.map((point, index) => (distances[index] < limit ? point : projections[index])),
    );
  }
  return ellipse;
}

export function snapToEllipse(outline, tolerance) {
  const samples = resamplePolygon(outline, SAMPLE_COUNT);
  const initialEllipse = fitEllipse(samples);
  if (initialEllipse.error > MAX_ELLIPSE_ERROR) {
    return outline;
  }
  const size = getSize(samples);
  const ellipse = refitWithoutOutliers(samples, initialEllipse, tolerance * size);
  const distances = getPairDistances(samples, projectOntoEllipse(samples, ellipse));
  return hasOnlySmallDefects(distances, size, tolerance)
    ? transformPoints(invertHomography(ellipse.toUnitCircle), UNIT_CIRCLE)
    : outline;
}
