import {
  chainHomographies,
  createScaling,
  createSquareToQuad,
  invertHomography,
  transformPoints,
} from "@/utils/geometry/homography";
import { getDistance } from "@/utils/geometry/point";

const MAX_POINT_COUNT = 36;
const MIN_CHORD_FRACTION_OF_DIAMETER = 0.3;

function getChordLengths(points) {
  const step = Math.ceil(points.length / MAX_POINT_COUNT);
  const samples = points.filter((_, index) => index % step === 0);
  return samples.flatMap((start, index) =>
    samples.slice(0, index).map((end) => getDistance(start, end)),
  );
}

/**
 * The distortion left in a generated `magnet` once `corners`, in pixels, are mapped to a rectangle
 * of `aspectRatio`. 0.05 means that one chord is magnified 5% more than another.
 */
export function getDistortion(magnet, { corners, aspectRatio }) {
  const photoToRectangle = chainHomographies(
    invertHomography(createSquareToQuad(corners)),
    createScaling(aspectRatio, 1),
  );
  const trueLengths = getChordLengths(magnet.frontalRings[0]);
  const minLength = MIN_CHORD_FRACTION_OF_DIAMETER * Math.max(...trueLengths);
  const magnifications = getChordLengths(transformPoints(photoToRectangle, magnet.outline))
    .map((length, index) => length / trueLengths[index])
    .filter((_, index) => trueLengths[index] > minLength);
  return Math.max(...magnifications) / Math.min(...magnifications) - 1;
}
