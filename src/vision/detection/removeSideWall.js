import maxBy from "lodash/maxBy";
import meanBy from "lodash/meanBy";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { createRays, snapRing } from "./snapRing";
import { getQuantile } from "./statistics";

const DIRECTION_COUNT = 24;
const MIN_FACING = 0.4;
const MIN_SLOPE = 0.07;

function findFaceDepth({ point, normal }, maxDepth, readProfile) {
  const { slopes, edges, tints } = readProfile(point, normal, -maxDepth, -1, 0);
  let edgeDepth = 0;
  const minEdge = Math.max(6, 0.15 * Math.max(...edges));
  for (let index = slopes.length - 2; index > 0; index -= 1) {
    if (
      !edgeDepth &&
      edges[index] > minEdge &&
      edges[index] >= edges[index - 1] &&
      edges[index] > edges[index + 1]
    )
      edgeDepth = maxDepth - index;
    if (
      slopes[index] > MIN_SLOPE &&
      slopes[index] >= slopes[index - 1] &&
      slopes[index] > slopes[index + 1]
    )
      return {
        slope: slopes[index],
        tint: tints[index],
        depth: maxDepth - index,
        edgeDepth: edgeDepth || maxDepth - index,
      };
  }
  return { depth: 0, edgeDepth };
}

function fitWall(samples, angle) {
  const direction = { x: Math.cos(angle), y: Math.sin(angle) };
  const front = [];
  const back = [];
  for (const { normal, depth, edgeDepth } of samples) {
    const facing = normal.x * direction.x + normal.y * direction.y;
    if (facing > MIN_FACING) front.push({ depth, facing });
    if (facing < -MIN_FACING) back.push({ depth: edgeDepth, facing: -facing });
  }
  const heights = front.filter(({ depth }) => depth > 0).map(({ depth, facing }) => depth / facing);
  const height = getQuantile(heights, 0.4);
  const getSupport = (side, tolerance) =>
    meanBy(side, ({ depth, facing }) =>
      Number(depth > 0 && Math.abs(depth - height * facing) < 1.2 + tolerance * height),
    ) || 0;
  return { direction, height, support: getSupport(front, 0.1), backSupport: getSupport(back, 0.3) };
}

export function removeSideWall(ring, { readProfile }) {
  const maxDepth = Math.round(Math.min(60, 6 + 0.08 * Math.sqrt(getPolygonArea(ring))));
  const samples = createRays(ring, { spacingPixels: 4, maxRayCount: 360, smoothingCount: 0 })
    .filter((_, index) => index % 4 === 0)
    .map((ray) => ({ ...ray, ...findFaceDepth(ray, maxDepth, readProfile) }));
  const walls = Array.from({ length: DIRECTION_COUNT }, (_, index) =>
    fitWall(samples, (2 * Math.PI * index) / DIRECTION_COUNT),
  );
  const { direction, height, support, backSupport } = maxBy(walls, "support");
  const inl = samples.filter(({ normal, depth }) => {
    const f = normal.x * direction.x + normal.y * direction.y;
    return f > MIN_FACING && depth > 0 && Math.abs(depth - height * f) < 1.2 + 0.1 * height;
  });
  const med = (k) => getQuantile(inl.map(k), 0.5);
  const isThin = height < 0.021 * Math.sqrt(getPolygonArea(ring));
  const isShaded = med((s) => s.tint / s.slope) < 0.6;
  const isDark = med((s) => s.slope) > 0.35 && backSupport < 0.25 * support;
  const isPlain = meanBy(inl, (s) => Number(s.depth - s.edgeDepth < 2)) > 0.2;
  if (!(
    support > 0.55 &&
    backSupport < 0.85 * support &&
    isPlain &&
    (isThin || isShaded || isDark)
  ))
    return ring;

  const rays = createRays(ring, { spacingPixels: 3, maxRayCount: 400, smoothingCount: 1 });
  const inward = Math.ceil(1.2 * height + 2);
  const rows = rays.map(({ point, normal }) => {
    const expected = Math.max(0, height * (normal.x * direction.x + normal.y * direction.y));
    const scores = new Float32Array(inward + 1).fill(-1);
    scores[inward] = 0.25;
    if (expected < 1) return scores;
    const reach = Math.ceil(1.2 * expected + 2);
    const { slopes, edges } = readProfile(point, normal, -reach, 0, 0);
    const isOnFace = slopes[reach] > MIN_SLOPE && 0;
    slopes.forEach((slope, index) => {
      const depth = reach - index;
      const closeness = 1 - Math.abs(depth - expected) / (expected + 2);
      scores[inward - depth] =
        (slope > 0 ? slope / (slope + 0.15) : 0) +
        (isOnFace ? 0 : 0.3 * closeness) +
        (0.2 * edges[index]) / (edges[index] + 20);
    });
    return scores;
  });
  return snapRing(rays, rows, -inward, 0.06).ring;
}
