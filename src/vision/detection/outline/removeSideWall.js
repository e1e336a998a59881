import { getSlope } from "./createProfileReader";
import { findSideWall, getFacingCosine } from "./findSideWall";
import { createRays, snapRing } from "./snapRing";

const RAY_LAYOUT = { spacingPixels: 4, maxRayCount: 320, smoothingCount: 0 };
const SEARCH_DEPTH = { ratio: 1.2, marginPixels: 2 };

// Scores are in units where a steep rise in brightness toward the face is worth 1.
const HALF_SCORE_SLOPE = 0.15;
const HALF_SCORE_EDGE_DEVIATIONS = 20;
const EDGE_WEIGHT = 0.2;
const EXPECTED_DEPTH_WEIGHT = 0.3;
const OUT_OF_RANGE_SCORE = -1;
const STEP_PENALTY = 0.06;

function getSearchDepth(depth) {
  return Math.ceil(SEARCH_DEPTH.ratio * depth + SEARCH_DEPTH.marginPixels);
}

/** Scores the depths from `maxDepth` to 0 as the edge of the face. */
function scoreDepths(ray, expectedDepth, maxDepth, readProfile) {
  const scores = new Array(maxDepth + 1).fill(OUT_OF_RANGE_SCORE);
  scores[maxDepth] = 0;
  if (expectedDepth < 1) return scores;

  const searchDepth = getSearchDepth(expectedDepth);
  const profile = readProfile(ray, -searchDepth, 0);
  profile.edges.forEach((edge, index) => {
    const slope = getSlope(profile, index);
    const depth = searchDepth - index;
    const depthError =
      Math.abs(depth - expectedDepth) / (expectedDepth + SEARCH_DEPTH.marginPixels);
    scores[maxDepth - depth] =
      (slope > 0 ? slope / (slope + HALF_SCORE_SLOPE) : 0) +
      (EDGE_WEIGHT * edge) / (edge + HALF_SCORE_EDGE_DEVIATIONS) +
      EXPECTED_DEPTH_WEIGHT * (1 - depthError);
  });
  return scores;
}

/** Moves a `silhouette` onto the magnet's face, where a side wall is in view. */
export function removeSideWall(silhouette, readProfile) {
  const rays = createRays(silhouette, RAY_LAYOUT);
  const wall = findSideWall(rays, readProfile);
  if (!wall) return silhouette;

  const maxDepth = getSearchDepth(wall.width);
  const scoreRows = rays.map((ray) =>
    scoreDepths(ray, wall.width * getFacingCosine(ray, wall.direction), maxDepth, readProfile),
  );
  return snapRing(rays, scoreRows, -maxDepth, STEP_PENALTY);
}
