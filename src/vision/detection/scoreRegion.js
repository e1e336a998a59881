import clamp from "lodash/clamp";
import mean from "lodash/mean";
import { getDistance, getMeanPoint, interpolatePoints } from "@/utils/geometry/point";
import { getBoundingBox, getPerimeter, getPolygonArea } from "@/utils/geometry/polygon";
import { getCyclicItem, getOutwardNormal, getSolidity } from "./ring";
import { getQuantile } from "./statistics";

const SAMPLE_COUNT = 100;

export function scoreRegion(ring, { getEdge, getColor, width, height }) {
  const supports = [];
  const samples = [];
  const strengths = [];
  let frameCount = 0;
  const surrounds = [];
  for (let sample = 0; sample < SAMPLE_COUNT; sample += 1) {
    const index = Math.floor((sample * ring.length) / SAMPLE_COUNT);
    const { x, y } = ring[index];
    samples.push(ring[index]);
    if (x < 2 || y < 2 || x > width - 2 || y > height - 2) {
      frameCount += 1;
      continue;
    }
    const at = (step) => getCyclicItem(ring, index + step);
    const normal = getOutwardNormal(at(-3), at(3));
    const read = (getValue, offset) => getValue(x + offset * normal.x, y + offset * normal.y);
    const edge = Math.max(
      read(getEdge, 1),
      read(getEdge, 0),
      read(getEdge, -1),
      read(getEdge, -2),
      read(getEdge, -3),
    );
    const outer = Math.min(read(getEdge, 3), read(getEdge, 5));
    const colorStep = read(getColor, -3) - 2 * read(getColor, 3);
    const strength = Math.max(edge - outer, colorStep);
    const getStraightness = (step) => {
      const points = [0, 1, 2, 3, 4].map((count) => at(count * step));
      return (
        getDistance(points[0], points[4]) /
        (getDistance(points[0], points[1]) +
          getDistance(points[1], points[2]) +
          getDistance(points[2], points[3]) +
          getDistance(points[3], points[4]))
      );
    };
    const isSmooth = Math.max(getStraightness(5), getStraightness(-5)) > 0.975;
    surrounds.push(Number(Math.min(read(getColor, 2), read(getColor, 4), read(getColor, 8)) < 4));
    strengths.push(strength);
    supports.push(isSmooth);
  }
  const area = getPolygonArea(samples);
  const strong = Math.max(12, 0.3 * getQuantile(strengths, 0.5));
  const support =
    mean(
      supports.map((isSmooth, index) =>
        clamp((2 * strengths[index]) / (isSmooth ? 4 : strong) - 1, 0, 1),
      ),
    ) || 0;
  const center = getMeanPoint(samples);
  const contents = samples.map((point, index) => {
    const { x, y } = interpolatePoints(point, center, ((index % 7) + 0.5) / 7);
    return Math.max(getColor(x, y), getEdge(x, y));
  });
  return {
    content: getQuantile(contents, 0.85),
    surround: mean(surrounds),
    ring,
    solidity: getSolidity(samples),
    samples,
    area,
    support,
    strength: mean(strengths),
    bounds: getBoundingBox(samples),
    frameShare: frameCount / SAMPLE_COUNT,
    compactness: (4 * Math.PI * area) / getPerimeter(samples) ** 2,
  };
}
