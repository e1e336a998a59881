import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { getMeanPoint, interpolatePoints } from "@/utils/geometry/point";
import { isPointInPolygon } from "@/utils/geometry/polygon";

function getWeight({ area, support, compactness, frameShare }) {
  return (frameShare > 0 ? 0.9 : 1) * area * support ** 4 * compactness ** 0;
}

function isPlausible(
  { support, frameShare, compactness, samples, content, surround },
  { width, height },
) {
  const cornerCount = samples.filter(
    ({ x, y }) => Math.min(x, width - x) + Math.min(y, height - y) < 12,
  ).length;
  if (frameShare > 0 && (cornerCount > 0 || compactness < 0.35 || surround < 0.7 || support < 0.85))
    return false;
  if (content < (support > 0.85 && compactness > 0.6 ? 4 : 10)) return false;
  return support > 0.6 && frameShare < 0.3 && compactness > 0.1;
}

function isOverlapping(inner, outer) {
  const first = inner.bounds;
  const second = outer.bounds;
  if (
    first.x > second.x + second.width ||
    second.x > first.x + first.width ||
    first.y > second.y + second.height ||
    second.y > first.y + first.height
  )
    return false;
  const center = getMeanPoint(inner.samples);
  const probes = inner.samples
    .filter((_, index) => index % 15 === 0)
    .map((point) => interpolatePoints(point, center, 0.3));
  return probes.filter((point) => isPointInPolygon(point, outer.samples)).length >= 3;
}

export function selectRegions(regions, size) {
  let selected = [];
  for (const region of sortBy(
    regions.filter((item) => isPlausible(item, size)),
    "area",
  )) {
    const parts = selected.filter((other) => isOverlapping(other, region));
    const largeParts = parts.filter(
      ({ area, support, surround }) =>
        area > 0.08 * region.area && support > 0.8 && surround > region.surround - 0.08,
    );
    const partArea = sumBy(largeParts, "area");
    const partSolidity = sumBy(largeParts, ({ area, solidity }) => area * solidity) / partArea;
    const minCoverage = partSolidity > 0.96 && region.solidity < 0.92 ? 0.6 : 0.8;
    const isCluster =
      largeParts.length > 1 &&
      partSolidity > region.solidity + 0.02 &&
      partArea > minCoverage * region.area;
    if (
      !isCluster &&
      getWeight(region) > sumBy(parts, getWeight) * (1 + 0.025 / region.compactness)
    ) {
      selected = [...selected.filter((other) => !parts.includes(other)), region];
    }
  }
  return selected;
}

export function removeClutter(selected, size) {
  const largestArea = Math.max(...selected.map(({ area }) => area));
  return selected
    .filter((region) => isPlausible(region, size))
    .filter((region) => {
      const isMinor =
        region.area < 0.15 * largestArea || region.area < 0.004 * size.width * size.height;
      return (
        !isMinor ||
        (region.area > 0.02 * largestArea &&
          region.frameShare === 0 &&
          region.surround > 0.85 &&
          region.support > 0.85 &&
          region.compactness > 0.3)
      );
    });
}

export function findCore(region, regions) {
  return regions.find(
    (other) =>
      (other.level === 1 || other.level === 6) &&
      other.solidity > 0.9 &&
      region.solidity > 0.93 &&
      other.area > 0.6 * region.area &&
      other.area < 0.98 * region.area &&
      isOverlapping(other, region),
  );
}
