import minBy from "lodash/minBy";
import { getDistance, getMeanPoint } from "@/utils/geometry/point";
import { getPerimeter, getPolygonArea } from "@/utils/geometry/polygon";

// A fraction of the outline's size, the square root of its area.
const MAX_NECK_RATIO = 0.15;

// An appendage's arc length, in neck widths. Around a right-angled corner it is at most √2.
const MIN_ARC_TO_NECK_RATIO = 2.5;

/** Drops the equally spaced `samples` that lie on a tassel, a loop or a narrow slot. */
export function removeAppendages(samples) {
  const spacing = getPerimeter(samples) / samples.length;
  const neckWidth = MAX_NECK_RATIO * Math.sqrt(getPolygonArea(samples));
  const minStep = (MIN_ARC_TO_NECK_RATIO * neckWidth) / spacing;
  const repeatedSamples = samples.concat(samples, samples);

  /** The number of samples to the far side of a neck that starts at `index`, or 1 without one. */
  function findStep(index) {
    let step = Math.floor(samples.length / 2);
    while (step > minStep) {
      const excess = getDistance(repeatedSamples[index], repeatedSamples[index + step]) - neckWidth;
      if (excess <= 0) {
        return step;
      }
      // Each sample is at most `spacing` nearer than the next.
      step -= Math.ceil(excess / spacing);
    }
    return 1;
  }

  // The sample nearest to the centre is on the magnet's body.
  const center = getMeanPoint(samples);
  const start = samples.indexOf(minBy(samples, (sample) => getDistance(sample, center)));
  const body = [];
  for (let index = start; index < start + samples.length; index += findStep(index)) {
    body.push(repeatedSamples[index]);
  }
  return body;
}
