import { FRONTAL_POSE } from "./camera";

// A prior is a Gaussian over the pose: `{ pose, slopeError, logFocalError }`.

// Photos are usually tilted by under 15°, and by up to 45° (a slope of 1).
const TYPICAL_SLOPE = 0.4;
const MEASURED_SLOPE_ERROR = 0.03;

// EXIF rounds to 1 mm and ignores that focusing close lengthens the lens.
const EXIF_LOG_FOCAL_ERROR = 0.04;
const UNKNOWN_LOG_FOCAL_ERROR = 0.45;

// Zooming, cropping and focusing all lengthen a lens, so errors the other way are smaller.
const SHORTER_FOCAL_ERROR_RATIO = 0.4;

export const MIN_FOCAL_LENGTH_35MM = 10;
export const MAX_FOCAL_LENGTH_35MM = 400;

export const UNKNOWN_CAMERA_PRIOR = {
  pose: FRONTAL_POSE,
  slopeError: TYPICAL_SLOPE,
  logFocalError: UNKNOWN_LOG_FOCAL_ERROR,
};

/** `focalLength35mm` comes from EXIF, where it may be missing, zero or out of range. */
export function getCameraPrior(focalLength35mm) {
  if (!(focalLength35mm >= MIN_FOCAL_LENGTH_35MM && focalLength35mm <= MAX_FOCAL_LENGTH_35MM)) {
    return UNKNOWN_CAMERA_PRIOR;
  }
  return {
    pose: { ...FRONTAL_POSE, focalLength35mm },
    slopeError: TYPICAL_SLOPE,
    logFocalError: EXIF_LOG_FOCAL_ERROR,
  };
}

/** The prior for a photo whose pose has already been measured. */
export function getMeasuredPrior(pose) {
  return { pose, slopeError: MEASURED_SLOPE_ERROR, logFocalError: EXIF_LOG_FOCAL_ERROR };
}

/** The distance of each pose parameter from the prior's mean, in standard errors. */
export function getPriorResiduals(pose, prior) {
  const logFocalRatio = Math.log(pose.focalLength35mm / prior.pose.focalLength35mm);
  const logFocalError = prior.logFocalError * (logFocalRatio < 0 ? SHORTER_FOCAL_ERROR_RATIO : 1);
  return [
    (pose.slopeX - prior.pose.slopeX) / prior.slopeError,
    (pose.slopeY - prior.pose.slopeY) / prior.slopeError,
    logFocalRatio / logFocalError,
  ];
}
