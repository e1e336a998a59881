import { findBestPath } from "./findBestPath";
import { getNormals, resampleRing, smoothRing } from "./ring";

const FLANK = 3;
const NOISE = 10;
const CROSS = 0.7;
const COLOR = 0.15;
const MAG = 0.1;
const CT = 5;
const INW = 0.004;
const CROSS0 = 0.15;

function scoreOffsets(point, normal, { inward, outward }, { readProfile, getColor, scale }) {
  const count = inward + outward + 1;
  const { edges } = readProfile(point, normal, -inward - FLANK, count + 2 * FLANK);
  const scores = new Float32Array(count);
  const sharpness = new Float32Array(count + 3);
  let crossed = CROSS0;
  let excluded = 0;
  for (let index = count - 1; index >= 0; index -= 1) {
    const edge = edges[index + FLANK];
    const flank = (edges[index] + edges[index + 2 * FLANK]) / 2;
    const sharp = edge > flank ? (edge - flank) / (edge + NOISE) : 0;
    sharpness[index] = sharp;
    if (sharpness[index + 3] > crossed) crossed = sharpness[index + 3];
    const offset = (index - inward) * scale + 1.5;
    const color = getColor(
      point.x * scale + offset * normal.x,
      point.y * scale + offset * normal.y,
    );
    if (color > CT && offset < 1) excluded += color > 2 * CT ? 1 : color / CT - 1;
    if (index - inward > 0) crossed = CROSS0;
    scores[index] =
      sharp +
      MAG * Math.log(1 + edge / NOISE) -
      CROSS * crossed -
      COLOR * excluded -
      (index > inward ? 0.03 : -INW) * (index - inward);
  }
  return scores;
}

function snapRing(ring, pass, photo) {
  let points = resampleRing(ring, pass.spacing, pass.maxPointCount);
  for (let count = 0; count < pass.smoothing; count += 1) points = smoothRing(points);
  const normals = getNormals(points, 2);
  const rows = points.map((point, index) => pass.score(point, normals[index], pass, photo));
  const path = findBestPath(rows, pass.stepPenalty);
  const moved = points.map(({ x, y }, index) => {
    const column = path[index];
    const row = rows[index];
    const curvature = 2 * row[column] - row[column - 1] - row[column + 1];
    const shift =
      curvature > 0
        ? Math.max(-0.5, Math.min(0.5, (row[column + 1] - row[column - 1]) / (2 * curvature)))
        : 0;
    const offset = column + shift - pass.inward;
    return { x: x + offset * normals[index].x, y: y + offset * normals[index].y };
  });
  return moved;
}

function scorePeaks(point, normal, { inward, outward }, { readProfile }) {
  const { edges } = readProfile(point, normal, -inward, inward + outward + 1);
  const peak = Math.max(...edges) + NOISE;
  return edges.map((edge) => edge / peak);
}

export function refineRing(ring, photo) {
  const coarse = snapRing(
    ring,
    {
      spacing: 4,
      maxPointCount: 400,
      smoothing: 2,
      inward: Math.round(9 / photo.scale),
      outward: 6,
      stepPenalty: 0.1,
      score: scoreOffsets,
    },
    photo,
  );
  return smoothRing(
    snapRing(
      coarse,
      {
        spacing: 3,
        maxPointCount: 700,
        smoothing: 3,
        inward: 2,
        outward: 2,
        stepPenalty: 0.2,
        score: scorePeaks,
      },
      photo,
    ),
  );
}
