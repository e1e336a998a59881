import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { fitEllipse } from "@/utils/geometry/ellipse";
import { transformPoints } from "@/utils/geometry/homography";
import { resamplePolygon } from "@/utils/geometry/polygon";
import { getPhotoToPlane, getVanishingPose } from "./camera";
import { getCameraPrior, UNKNOWN_CAMERA_PRIOR } from "./posePrior";
import { isRectangle } from "./rectangularity";
import { getPoseCost, refinePose } from "./refinePose";

const MAX_QUAD_COUNT = 10;
const MAX_REFINED_SEED_COUNT = 3;
const COMMON_FOCAL_LENGTHS_35MM = [26, 48, 77];

// A photo that was cropped in an editor keeps an EXIF focal length that no longer applies.
const WRONG_EXIF_COST = 5;

const CIRCLE_SAMPLE_COUNT = 64;
const MAX_CIRCLE_ERROR = 0.012;
const MAX_CIRCLE_AXIS_RATIO = 1.04;
const MIN_STRETCHED_AXIS_RATIO = 1.1;

function countRectangles(quads, photoToPlane) {
  return quads.filter((quad) => isRectangle(quad, photoToPlane)).length;
}

async function findBestPose(problem, checkpoint) {
  const { quads, prior, photoSize } = problem;
  const focalLengths =
    prior === UNKNOWN_CAMERA_PRIOR ? COMMON_FOCAL_LENGTHS_35MM : [prior.pose.focalLength35mm];
  const seeds = quads.flatMap(({ corners }) =>
    focalLengths.map((focalLength) => getVanishingPose(corners, focalLength, photoSize)),
  );
  const rankedSeeds = sortBy([prior.pose, ...seeds], (seed) => getPoseCost(seed, problem));

  const poses = [prior.pose];
  for (const seed of rankedSeeds.slice(0, MAX_REFINED_SEED_COUNT)) {
    await checkpoint();
    const pose = refinePose(seed, problem);
    poses.push(pose);
    // The other seeds only serve to decide between quads that contradict each other.
    if (countRectangles(quads, getPhotoToPlane(pose, photoSize)) === quads.length) {
      break;
    }
  }
  return minBy(
    poses.map((pose) => ({ pose, cost: getPoseCost(pose, problem) })),
    "cost",
  );
}

/** Whether `outline` is a circle in the photo that the front view would stretch. */
function isStretchedCircle(outline, photoToPlane) {
  const samples = resamplePolygon(outline, CIRCLE_SAMPLE_COUNT);
  const { error, axisRatio } = fitEllipse(samples);
  return (
    error < MAX_CIRCLE_ERROR &&
    axisRatio < MAX_CIRCLE_AXIS_RATIO &&
    fitEllipse(transformPoints(photoToPlane, samples)).axisRatio > MIN_STRETCHED_AXIS_RATIO
  );
}

/** One quad alone may be a trapezoid seen from the front, which a round neighbour reveals. */
function isReliablePose(photoToPlane, quads, shapes) {
  const rectangleCount = countRectangles(quads, photoToPlane);
  return rectangleCount === 1
    ? !shapes.some(({ outline }) => isStretchedCircle(outline, photoToPlane))
    : rectangleCount > 1;
}

/**
 * Finds the one pose of the surface that turns the most quads of `shapes`, each `{ outline, quad }`,
 * into rectangles. Resolves to null without a reliable cue: the perspective is then not corrected.
 */
export async function estimatePlanePose(shapes, photo, checkpoint) {
  const allQuads = shapes.map(({ quad }) => quad).filter(Boolean);
  const quads = sortBy(allQuads, ({ sides }) => sumBy(sides, "angleError")).slice(
    0,
    MAX_QUAD_COUNT,
  );
  if (quads.length === 0) {
    return null;
  }
  const problem = { quads, prior: getCameraPrior(photo.focalLength35mm), photoSize: photo };
  let best = await findBestPose(problem, checkpoint);

  if (problem.prior !== UNKNOWN_CAMERA_PRIOR && best.cost > WRONG_EXIF_COST) {
    const withoutExif = await findBestPose({ ...problem, prior: UNKNOWN_CAMERA_PRIOR }, checkpoint);
    best = withoutExif.cost + WRONG_EXIF_COST < best.cost ? withoutExif : best;
  }
  return isReliablePose(getPhotoToPlane(best.pose, photo), quads, shapes) ? best.pose : null;
}
