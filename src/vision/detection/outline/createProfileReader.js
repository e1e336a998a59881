import sum from "lodash/sum";
import { OPPONENT_ROWS } from "../evidence/logColor";
import { createRaySampler } from "./createRaySampler";

// JPEG stores chroma at half resolution, so it locates an edge less exactly than brightness.
const CHANNEL_WEIGHTS = [1, 0.35, 0.35];

/** The rows that take a difference in log RGB to standard deviations of the surface's texture. */
function getRgbWhitening(colorWhitening) {
  return colorWhitening.map((row, rowIndex) =>
    [0, 1, 2].map(
      (channel) =>
        CHANNEL_WEIGHTS[rowIndex] *
        sum(row.map((weight, index) => weight * OPPONENT_ROWS[index][channel])),
    ),
  );
}

/**
 * Returns `readProfile(ray, firstOffset, lastOffset)`, which reads each whole offset along a ray in
 * `box` of the full-resolution `image`. A profile has:
 * - `edges`: the change of colour at each offset, in standard deviations of the surface's texture
 * - `colors`: interleaved log RGB, with one more offset at each end
 */
export function createProfileReader(cv, image, box, { logTables, colorWhitening }) {
  const sampleRay = createRaySampler(cv.readMatrix(cv.cropMatrix(image, box)), box, logTables);
  // The first row is brightness, which weighs the three channels equally.
  const [[brightnessGain], secondRow, thirdRow] = getRgbWhitening(colorWhitening);

  return (ray, firstOffset, lastOffset) => {
    const count = lastOffset - firstOffset + 1;
    const colors = sampleRay(ray, firstOffset - 1, count + 2);
    const edges = new Array(count);
    for (let index = 0, start = 0; index < count; index += 1, start += 3) {
      const red = colors[start] - colors[start + 6];
      const green = colors[start + 1] - colors[start + 7];
      const blue = colors[start + 2] - colors[start + 8];
      const first = brightnessGain * (red + green + blue);
      const second = secondRow[0] * red + secondRow[1] * green + secondRow[2] * blue;
      const third = thirdRow[0] * red + thirdRow[1] * green + thirdRow[2] * blue;
      edges[index] = Math.sqrt(first * first + second * second + third * third);
    }
    return { edges, colors };
  };
}

/** The rise of log brightness toward the inside, at `index` of a profile's `edges`. */
export function getSlope({ colors }, index) {
  const inner = 3 * index;
  const outer = inner + 6;
  const innerTotal = colors[inner] + colors[inner + 1] + colors[inner + 2];
  return (innerTotal - colors[outer] - colors[outer + 1] - colors[outer + 2]) / 3;
}

/** The change of log chroma at `index` of a profile's `edges`. */
export function getTint({ colors }, index) {
  const inner = 3 * index;
  const outer = inner + 6;
  const [red, green, blue] = [0, 1, 2].map(
    (channel) => colors[inner + channel] - colors[outer + channel],
  );
  return Math.abs(red - green) + Math.abs(green - blue);
}
