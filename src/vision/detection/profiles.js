import { OPPONENT_ROWS } from "./logColor";

export function createProfileReader({ pixels, width, height }, { blackOffsets, colorWhitening }) {
  const [redLogs, greenLogs, blueLogs] = blackOffsets.map((offset) =>
    new Float32Array(256).map((_, level) => Math.log(level + offset)),
  );
  const [[m0, m1, m2], [m3, m4, m5], [m6, m7, m8]] = colorWhitening.map((row, r) =>
    [0, 1, 2].map(
      (column) =>
        (r ? 0.6 : 1) *
        row.reduce((total, weight, index) => total + weight * OPPONENT_ROWS[index][column], 0),
    ),
  );
  return (point, normal, firstOffset, count) => {
    const edges = new Float32Array(count);
    const brightness = new Float32Array(count);
    let r2 = 0,
      g2 = 0,
      b2 = 0,
      r1 = 0,
      g1 = 0,
      b1 = 0;
    for (let index = -2; index < count; index += 1) {
      const offset = firstOffset + index + 1;
      let x = point.x + offset * normal.x - 0.5;
      let y = point.y + offset * normal.y - 0.5;
      x = x < 0 ? 0 : x > width - 1.001 ? width - 1.001 : x;
      y = y < 0 ? 0 : y > height - 1.001 ? height - 1.001 : y;
      const fx = x - (x | 0),
        fy = y - (y | 0);
      const top = 3 * ((y | 0) * width + (x | 0)),
        bottom = top + 3 * width;
      const w3 = fx * fy,
        w1 = fx - w3,
        w2 = fy - w3,
        w0 = 1 - fx - w2;
      const r0 =
        redLogs[
          (w0 * pixels[top] +
            w1 * pixels[top + 3] +
            w2 * pixels[bottom] +
            w3 * pixels[bottom + 3] +
            0.5) |
            0
        ];
      const g0 =
        greenLogs[
          (w0 * pixels[top + 1] +
            w1 * pixels[top + 4] +
            w2 * pixels[bottom + 1] +
            w3 * pixels[bottom + 4] +
            0.5) |
            0
        ];
      const b0 =
        blueLogs[
          (w0 * pixels[top + 2] +
            w1 * pixels[top + 5] +
            w2 * pixels[bottom + 2] +
            w3 * pixels[bottom + 5] +
            0.5) |
            0
        ];
      if (index >= 0) {
        const r = r0 - r2,
          g = g0 - g2,
          b = b0 - b2;
        const u = m0 * r + m1 * g + m2 * b,
          v = m3 * r + m4 * g + m5 * b,
          w = m6 * r + m7 * g + m8 * b;
        edges[index] = Math.sqrt(u * u + v * v + w * w);
        brightness[index] = (r1 + g1 + b1) / 3;
      }
      r2 = r1;
      g2 = g1;
      b2 = b1;
      r1 = r0;
      g1 = g0;
      b1 = b0;
    }
    return { edges, brightness };
  };
}
