/**
 * Returns `sampleRay(ray, firstOffset, count)`: interleaved log RGB, one pixel apart. `pixels` hold
 * the part of the photo in `box`, to which samples are clamped.
 */
export function createRaySampler(pixels, box, [redLogs, greenLogs, blueLogs]) {
  const { width, height } = box;
  const rowLength = 3 * width;
  const maxX = width - 1.001;
  const maxY = height - 1.001;

  // The channels are unrolled, because this loop dominates detection on an interpreter.
  return ({ point, normal }, firstOffset, count) => {
    const colors = new Array(3 * count);
    let rayX = point.x + firstOffset * normal.x - box.x - 0.5;
    let rayY = point.y + firstOffset * normal.y - box.y - 0.5;
    for (let start = 0; start < 3 * count; start += 3, rayX += normal.x, rayY += normal.y) {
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
      colors[start] = redLogs[(red + 0.5) | 0];
      colors[start + 1] = greenLogs[(green + 0.5) | 0];
      colors[start + 2] = blueLogs[(blue + 0.5) | 0];
    }
    return colors;
  };
}
