import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { getPhotoToPlane, getVanishingPose } from "./camera";
import { getCameraPrior, UNKNOWN_CAMERA_PRIOR } from "./posePrior";
import { isRectangle } from "./rectangularity";
import { getPoseCost, refinePose } from "./refinePose";

const MAX_QUAD_COUNT = 10;
const REFINED_SEED_COUNT = 3;
const COMMON_FOCAL_LENGTHS_35MM = [26, 48, 77];

// A photo that was cropped in an editor keeps an EXIF focal length that no longer applies.
const WRONG_EXIF_COST = 5;

async function findBestPose(problem, checkpoint) {
  const { quads, prior, photoSize } = problem;
  const focalLengths =
    prior === UNKNOWN_CAMERA_PRIOR ? COMMON_FOCAL_LENGTHS_35MM : [prior.pose.focalLength35mm];
  const seeds = quads.flatMap(({ corners }) =>
    focalLengths.map((focalLength) => getVanishingPose(corners, focalLength, photoSize)),
  );
  const rankedSeeds = sortBy([prior.pose, ...seeds], (seed) => getPoseCost(seed, problem));

  const poses = [prior.pose];
  for (const seed of rankedSeeds.slice(0, REFINED_SEED_COUNT)) {
    await checkpoint();
    poses.push(refinePose(seed, problem));
  }
  return minBy(
    poses.map((pose) => ({ pose, cost: getPoseCost(pose, problem) })),
    "cost",
  );
}

/**
 * Finds the one pose of the surface that turns the most `quads` into rectangles. Resolves to null
 * when no plausible pose makes any of them one: the perspective must then be left alone.
 */
export async function estimatePlanePose(allQuads, photo, checkpoint) {
  if (allQuads.length === 0) {
    return null;
  }
  const quads = sortBy(allQuads, ({ sides }) => sumBy(sides, "angleError")).slice(
    0,
    MAX_QUAD_COUNT,
  );
  const problem = { quads, prior: getCameraPrior(photo.focalLength35mm), photoSize: photo };
  let best = await findBestPose(problem, checkpoint);

  if (problem.prior !== UNKNOWN_CAMERA_PRIOR && best.cost > WRONG_EXIF_COST) {
    const withoutExif = await findBestPose({ ...problem, prior: UNKNOWN_CAMERA_PRIOR }, checkpoint);
    best = withoutExif.cost + WRONG_EXIF_COST < best.cost ? withoutExif : best;
  }
  const photoToPlane = getPhotoToPlane(best.pose, photo);
  return quads.some((quad) => isRectangle(quad, photoToPlane)) ? best.pose : null;
}
