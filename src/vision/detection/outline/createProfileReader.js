import sum from "lodash/sum";
import { OPPONENT_ROWS } from "../evidence/logColor";

// JPEG stores chroma at half resolution, so it locates an edge less exactly than brightness.
const CHANNEL_WEIGHTS = [1, 0.35, 0.35];

/** Returns `sampleRay(ray, firstOffset, count)`: interleaved log RGB, one pixel apart. */
function createRaySampler({ pixels, width, height }, [redLogs, greenLogs, blueLogs]) {
  const rowLength = 3 * width;
  const maxX = width - 1.001;
  const maxY = height - 1.001;

  // The channels are unrolled, because this loop dominates detection on an interpreter.
  return ({ point, normal }, firstOffset, count) => {
    const colors = [];
    let rayX = point.x + firstOffset * normal.x - 0.5;
    let rayY = point.y + firstOffset * normal.y - 0.5;
    for (let index = 0; index < count; index += 1, rayX += normal.x, rayY += normal.y) {
      const x = rayX < 0 ? 0 : rayX > maxX ? maxX : rayX;
      const y = rayY < 0 ? 0 : rayY > maxY ? maxY : rayY;
      const column = x | 0;
      const row = y | 0;
      const top = row * rowLength + 3 * column;
      const bottom = top + rowLength;
      const bottomRight = (x - column) * (y - row);
      const topRight = x - column - bottomRight;
      const bottomLeft = y - row - bottomRight;
      const topLeft = 1 - topRight - bottomLeft - bottomRight;
      const red =
        topLeft * pixels[top] +
        topRight * pixels[top + 3] +
        bottomLeft * pixels[bottom] +
        bottomRight * pixels[bottom + 3];
      const green =
        topLeft * pixels[top + 1] +
        topRight * pixels[top + 4] +
        bottomLeft * pixels[bottom + 1] +
        bottomRight * pixels[bottom + 4];
      const blue =
        topLeft * pixels[top + 2] +
        topRight * pixels[top + 5] +
        bottomLeft * pixels[bottom + 2] +
        bottomRight * pixels[bottom + 5];
      colors.push(
        redLogs[(red + 0.5) | 0],
        greenLogs[(green + 0.5) | 0],
        blueLogs[(blue + 0.5) | 0],
      );
    }
    return colors;
  };
}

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
 * Returns `readProfile(ray, firstOffset, lastOffset)`, which describes the change of colour at each
 * whole offset along a ray in the full-resolution `image`:
 * - `edges`: its size, in standard deviations of the surface's texture
 * - `slopes`: the rise of log brightness toward the inside
 * - `tints`: the change of log chroma
 */
export function createProfileReader(cv, image, { logTables, colorWhitening }) {
  const sampleRay = createRaySampler({ ...image, pixels: cv.readMatrix(image) }, logTables);
  const [firstRow, secondRow, thirdRow] = getRgbWhitening(colorWhitening);

  return (ray, firstOffset, lastOffset) => {
    const count = lastOffset - firstOffset + 1;
    const colors = sampleRay(ray, firstOffset - 1, count + 2);
    const edges = new Array(count);
    const slopes = new Array(count);
    const tints = new Array(count);
    for (let index = 0, start = 0; index < count; index += 1, start += 3) {
      const red = colors[start] - colors[start + 6];
      const green = colors[start + 1] - colors[start + 7];
      const blue = colors[start + 2] - colors[start + 8];
      // The first row is brightness, which weighs the three channels equally.
      const first = firstRow[0] * (red + green + blue);
      const second = secondRow[0] * red + secondRow[1] * green + secondRow[2] * blue;
      const third = thirdRow[0] * red + thirdRow[1] * green + thirdRow[2] * blue;
      edges[index] = Math.sqrt(first * first + second * second + third * third);
      slopes[index] = (red + green + blue) / 3;
      tints[index] =
        (red > green ? red - green : green - red) + (green > blue ? green - blue : blue - green);
    }
    return { edges, slopes, tints };
  };
}
