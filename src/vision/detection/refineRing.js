import { smoothRing } from "./ring";
import { createRays, snapRing } from "./snapRing";

const NOISE = 10;
const CROSS = 0.7;
const COLOR = 0.15;
const MAG = 0.1;
const CT = 5;
const INW = 0.004;
const OUTW = 0.03;
const CROSS0 = 0.15;
const BRIGHT = 1;

function scoreOffsets({ point, normal }, inward, outward, { readProfile, getColor, scale }) {
  const { edges, ridges, slopes } = readProfile(point, normal, -inward, outward);
  const scores = new Float32Array(edges.length);
  const sharpness = new Float32Array(edges.length + 3);
  let crossed = CROSS0;
  let excluded = 0;
  for (let index = edges.length - 1; index >= 0; index -= 1) {
    const edge = edges[index];
    const sharp = (ridges[index] / (edge + NOISE)) * (slopes[index] > 0 ? BRIGHT : 1);
    sharpness[index] = sharp;
    if (index <= inward && sharpness[index + 3] > crossed) crossed = sharpness[index + 3];
    const offset = (index - inward) * scale + 1.5;
    if (offset < 1) {
      const color = getColor(
        point.x * scale + offset * normal.x,
        point.y * scale + offset * normal.y,
      );
      if (color > CT) excluded += color > 2 * CT ? 1 : color / CT - 1;
    }
    scores[index] =
      sharp +
      MAG * Math.log(1 + edge / NOISE) -
      CROSS * crossed -
      COLOR * excluded -
      (index > inward ? OUTW : -INW) * (index - inward);
  }
  return scores;
}

export function snapToSilhouette(ring, photo) {
  const rays = createRays(ring, { spacingPixels: 4, maxRayCount: 400, smoothingCount: 2 });
  const inward = Math.round(9 / photo.scale);
  return snapRing(
    rays,
    rays.map((ray) => scoreOffsets(ray, inward, 6, photo)),
    -inward,
    0.1,
  ).ring;
}

export function snapToNearestEdge(
  ring,
  { readProfile },
  { reach = 2, maxRayCount = 700, stepPenalty = 0.2 } = {},
) {
  const rays = createRays(ring, { spacingPixels: 3, maxRayCount, smoothingCount: 2 });
  const rows = rays.map(({ point, normal }) => {
    const { edges } = readProfile(point, normal, -reach, reach, 0);
    const peak = Math.max(...edges) + NOISE;
    return edges.map((edge) => edge / peak);
  });
  return smoothRing(snapRing(rays, rows, -reach, stepPenalty).ring);
}
