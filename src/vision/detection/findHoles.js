import maxBy from "lodash/maxBy";
import meanBy from "lodash/meanBy";
import {
  getBoundingBox,
  getPolygonArea,
  isPointInPolygon,
  orientClockwise,
} from "@/utils/geometry/polygon";
import { getNormals, offsetPoint, resampleRing } from "./ring";
import { getQuantile } from "./statistics";

function isOpening(patch, means, maps, region) {
  const samples = resampleRing(patch, 1, 32);
  const normals = getNormals(samples, 2);
  const read = (get, offsets) =>
    samples.map((p, i) =>
      Math.max(
        ...offsets.map((offset) => {
          const { x, y } = offsetPoint(p, normals[i], offset);
          return get(x, y);
        }),
      ),
    );
  const rimShare = meanBy(read(maps.getColor, [2, 3]), (value) => Number(value > 7));
  const rimEdge = getQuantile(read(maps.getEdge, [0, 1, 2]), 0.35);
  const dk = read(maps.getDarkness, [-1.5]);
  const d10 = getQuantile(dk, 0.1),
    d90 = getQuantile(dk, 0.9);
  const ok =
    rimShare > 0.65 &&
    means.color < 2 &&
    d10 < 0.22 &&
    d10 > -0.08 &&
    rimEdge > 10 &&
    means.edge < Math.max(10, 0.25 * rimEdge);
  return (
    ok &&
    (region.solidity < 0.93 ||
      (rimShare > 0.9 && d90 - d10 > 0.12 && getPolygonArea(patch) > 0.02 * region.area))
  );
}

export function findHoles(cv, region, evidence, maps) {
  const { ring } = region;
  return cv.runInScope(() => {
    const box = getBoundingBox(ring);
    const bounds = {
      x: Math.floor(box.x),
      y: Math.floor(box.y),
      width: box.width + 1,
      height: box.height + 1,
    };
    const toRing = (contour) =>
      orientClockwise(contour.map(({ x, y }) => ({ x: x + box.x, y: y + box.y })));
    const inside = cv.fillPolygons(bounds, [
      ring.map(({ x, y }) => ({ x: x - box.x, y: y - box.y })),
    ]);
    const color = cv.cropMatrix(evidence.color, bounds);
    const edge = cv.cropMatrix(evidence.edge, bounds);
    const surfaceLike = cv.compareValues(color, "<", 5);
    const openings = cv
      .findContours(
        cv.applyMorphology(
          cv.getMinimum(surfaceLike, cv.applyMorphology(inside, "erode", 2)),
          "open",
          1,
        ),
      )
      .filter((contour) => getPolygonArea(contour) > Math.max(8, 0.002 * region.area))
      .filter((contour) => {
        const mask = cv.applyMorphology(cv.fillPolygons(bounds, [contour]), "erode", 1);
        return isOpening(
          toRing(contour),
          { color: cv.getChannelMeans(color, mask)[0], edge: cv.getChannelMeans(edge, mask)[0] },
          maps,
          region,
        );
      });
    if (openings.length === 0) return { ring, holes: [] };
    const removed = cv.getMinimum(
      cv.applyMorphology(cv.fillPolygons(bounds, openings), "dilate", 4),
      surfaceLike,
    );
    const outline = toRing(
      maxBy(
        cv.findContours(cv.applyMorphology(cv.subtractMatrices(inside, removed), "open", 1)),
        "length",
      ),
    );
    if (getPolygonArea(outline) < 0.8 * region.area) return { ring, holes: [] };
    return {
      ring: outline,
      holes: openings.map(toRing).filter((hole) => isPointInPolygon(hole[0], outline)),
    };
  });
}
