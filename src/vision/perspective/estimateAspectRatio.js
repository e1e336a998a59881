import minBy from "lodash/minBy";
import { transformPoints } from "@/utils/geometry/homography";
import { getDistance } from "@/utils/geometry/point";
import { mapEdges } from "@/utils/geometry/polygon";
import { getSafePhotoToPlane, getVanishingPose } from "./camera";
import { getCameraPrior, getMeasuredPrior } from "./posePrior";
import { getPoseCost, refinePose } from "./refinePose";

// The error of a corner that was set by hand, as a fraction of the photo's long edge.
const CORNER_ERROR_RATIO = 0.001;

// The user may be correcting a wrong pose, or the magnet may be on another surface.
const OFF_PLANE_COST = 8;

/**
 * The true width over height of the rectangle whose `corners` were set by hand, in pixels.
 * `planePose` is the photo's pose if it is known. It keeps the ratio steady for a small magnet,
 * whose own corners say little about the tilt.
 */
export function estimateAspectRatio(corners, photo, planePose) {
  const cornerError = CORNER_ERROR_RATIO * Math.max(photo.width, photo.height);
  const sides = mapEdges(corners, (start, end) => ({
    angleError: (Math.SQRT2 * cornerError) / getDistance(start, end),
  }));

  function solvePose(prior, seed) {
    const problem = { quads: [{ corners, sides }], prior, photoSize: photo };
    const pose = refinePose(seed, problem);
    return { pose, cost: getPoseCost(pose, problem) };
  }

  const cameraPrior = getCameraPrior(photo.focalLength35mm);
  const vanishingPose = getVanishingPose(corners, cameraPrior.pose.focalLength35mm, photo);
  let best = minBy(
    [cameraPrior.pose, vanishingPose].map((seed) => solvePose(cameraPrior, seed)),
    "cost",
  );
  if (planePose) {
    const onPlane = solvePose(getMeasuredPrior(planePose), planePose);
    best = best.cost + OFF_PLANE_COST < onPlane.cost ? best : onPlane;
  }

  const frontView = transformPoints(getSafePhotoToPlane(best.pose, photo, corners), corners);
  const [top, right, bottom, left] = mapEdges(frontView, getDistance);
  return (top + bottom) / (left + right);
}
