import range from "lodash/range";
import sumBy from "lodash/sumBy";
import { levenbergMarquardt } from "ml-levenberg-marquardt";
import { getPhotoToPlane, MAX_SLOPE } from "./camera";
import { getPriorResiduals, MAX_FOCAL_LENGTH_35MM, MIN_FOCAL_LENGTH_35MM } from "./posePrior";
import { compareWithRectangle } from "./rectangularity";

// A pose problem is `{ quads, prior, photoSize }`. Costs are in units of chi-square.

const CAUCHY_SCALE = 2;

// The cost of a quad that is no rectangle. It equals the prior's cost of a 54° tilt, so a lone
// quad that needs more tilt than that counts as a trapezoid.
const OUTLIER_COST = 12;

const MAX_REWEIGHTING_COUNT = 2;
const MIN_COST_DECREASE = 0.001;
const SOLVER_OPTIONS = {
  maxIterations: 4,
  damping: 1,
  gradientDifference: 1e-5,
  minValues: [-MAX_SLOPE, -MAX_SLOPE, Math.log(MIN_FOCAL_LENGTH_35MM)],
  maxValues: [MAX_SLOPE, MAX_SLOPE, Math.log(MAX_FOCAL_LENGTH_35MM)],
};

function sumSquares(values) {
  return sumBy(values, (value) => value ** 2);
}

function getQuadResiduals(pose, { quads, photoSize }) {
  const photoToPlane = getPhotoToPlane(pose, photoSize);
  return quads.map((quad) => compareWithRectangle(quad, photoToPlane).residuals);
}

/** The negative log posterior of `pose`, with a truncated Cauchy loss for each quad. */
export function getPoseCost(pose, problem) {
  const quadCost = sumBy(getQuadResiduals(pose, problem), (residuals) =>
    Math.min(CAUCHY_SCALE * Math.log1p(sumSquares(residuals) / CAUCHY_SCALE), OUTLIER_COST),
  );
  return quadCost + sumSquares(getPriorResiduals(pose, problem.prior));
}

function getCauchyWeights(pose, problem) {
  return getQuadResiduals(pose, problem).map(
    (residuals) => 1 / (1 + sumSquares(residuals) / CAUCHY_SCALE),
  );
}

function createPose([slopeX, slopeY, logFocalLength]) {
  return { slopeX, slopeY, focalLength35mm: Math.exp(logFocalLength) };
}

function solveWeightedPose({ slopeX, slopeY, focalLength35mm }, weights, problem) {
  function createResidualLookup(parameters) {
    const pose = createPose(parameters);
    const residuals = getQuadResiduals(pose, problem)
      .flatMap((values, index) => values.map((value) => value * Math.sqrt(weights[index])))
      .concat(getPriorResiduals(pose, problem.prior));
    return (index) => residuals[index];
  }

  // The solver fits a curve y(x): here x is the index of a residual, and every y is zero.
  const initialValues = [slopeX, slopeY, Math.log(focalLength35mm)];
  const indexes = range(4 * problem.quads.length + initialValues.length);
  const data = { x: indexes, y: indexes.map(() => 0) };
  const options = { ...SOLVER_OPTIONS, initialValues };
  return createPose(levenbergMarquardt(data, createResidualLookup, options).parameterValues);
}

/** Minimises getPoseCost near `initialPose` by iteratively reweighted least squares. */
export function refinePose(initialPose, problem) {
  // The best quad starts at full weight, or the prior would outweigh a rough initial pose.
  const weights = getCauchyWeights(initialPose, problem);
  const initialWeights = weights.map((weight) => weight / Math.max(...weights));
  let pose = solveWeightedPose(initialPose, initialWeights, problem);
  for (let iteration = 0; iteration < MAX_REWEIGHTING_COUNT; iteration += 1) {
    const previousCost = getPoseCost(pose, problem);
    pose = solveWeightedPose(pose, getCauchyWeights(pose, problem), problem);
    if (previousCost - getPoseCost(pose, problem) < MIN_COST_DECREASE) {
      break;
    }
  }
  return pose;
}
