import { OPPONENT_ROWS } from "./logColor";

// JPEG stores chroma at half resolution, so it locates an edge less exactly than brightness.
const CHANNEL_WEIGHTS = [1, 0.6, 0.6];
const FLANK_PIXELS = 3;

/** Returns `sampleColor(x, y, output, start)`, which writes the bilinear log RGB to `output`. */
function createColorSampler({ pixels, width, height }, blackOffsets) {
  const [redLogs, greenLogs, blueLogs] = blackOffsets.map((offset) =>
    new Float32Array(256).map((_, level) => Math.log(level + offset)),
  );
  const maxX = width - 1.001;
  const maxY = height - 1.001;
  return (origin, step, count) => {
    const colors = new Float32Array(3 * count);
    for (let index = 0; index < count; index += 1) {
      let x = origin.x + index * step.x - 0.5;
      let y = origin.y + index * step.y - 0.5;
      x = x < 0 ? 0 : x > maxX ? maxX : x;
      y = y < 0 ? 0 : y > maxY ? maxY : y;
      const fx = x - (x | 0),
        fy = y - (y | 0);
      const top = 3 * ((y | 0) * width + (x | 0)),
        bottom = top + 3 * width;
      const w3 = fx * fy,
        w1 = fx - w3,
        w2 = fy - w3,
        w0 = 1 - fx - w2;
      colors[3 * index] =
        redLogs[
          (w0 * pixels[top] +
            w1 * pixels[top + 3] +
            w2 * pixels[bottom] +
            w3 * pixels[bottom + 3] +
            0.5) |
            0
        ];
      colors[3 * index + 1] =
        greenLogs[
          (w0 * pixels[top + 1] +
            w1 * pixels[top + 4] +
            w2 * pixels[bottom + 1] +
            w3 * pixels[bottom + 4] +
            0.5) |
            0
        ];
      colors[3 * index + 2] =
        blueLogs[
          (w0 * pixels[top + 2] +
            w1 * pixels[top + 5] +
            w2 * pixels[bottom + 2] +
            w3 * pixels[bottom + 5] +
            0.5) |
            0
        ];
    }
    return colors;
  };
}

export function createProfileReader(photo, { blackOffsets, colorWhitening }) {
  const sampleColors = createColorSampler(photo, blackOffsets);
  const [[m0, m1, m2], [m3, m4, m5], [m6, m7, m8]] = colorWhitening.map((row, r) =>
    [0, 1, 2].map(
      (column) =>
        CHANNEL_WEIGHTS[r] *
        row.reduce((total, weight, index) => total + weight * OPPONENT_ROWS[index][column], 0),
    ),
  );
  return (point, normal, first, last, flank = FLANK_PIXELS) => {
    const start = first - flank - 1;
    const count = last - first + 1 + 2 * flank;
    const colors = sampleColors(
      { x: point.x + start * normal.x, y: point.y + start * normal.y },
      normal,
      count + 2,
    );
    const edges = [];
    const slopes = [];
    const tints = [];
    for (let index = 0; index < 3 * count; index += 3) {
      const r = colors[index] - colors[index + 6],
        g = colors[index + 1] - colors[index + 7],
        b = colors[index + 2] - colors[index + 8];
      const u = m0 * r + m1 * g + m2 * b,
        v = m3 * r + m4 * g + m5 * b,
        w = m6 * r + m7 * g + m8 * b;
      edges.push(Math.sqrt(u * u + v * v + w * w));
      tints.push(Math.abs(r - g) + Math.abs(g - b));
      slopes.push((r + g + b) / 3);
    }
    const ridges = [];
    for (let index = flank; index < count - flank; index += 1) {
      const ridge = edges[index] - (edges[index - flank] + edges[index + flank]) / 2;
      ridges.push(ridge > 0 ? ridge : 0);
    }
    return {
      edges: edges.slice(flank, count - flank),
      ridges,
      tints,
      slopes: slopes.slice(flank, count - flank),
    };
  };
}
