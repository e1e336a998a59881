import { createCircle } from "@/utils/geometry/ellipse";
import { addPoints, getDistance } from "@/utils/geometry/point";
import { resamplePolygon } from "@/utils/geometry/polygon";
import { loadNodeOpenCv } from "../../test/nodeOpenCv";
import { decodeRings, encodeRings } from "./ringEncoding";

const PHOTO_SIZE = { width: 2048, height: 1536 };
const CENTER = { x: 1000, y: 760 };
const createRing = (radius) => createCircle(radius).map((point) => addPoints(point, CENTER));

async function encodeShape(shape) {
  const cv = await loadNodeOpenCv();
  return cv.runInScope(() => encodeRings(cv, shape, PHOTO_SIZE));
}

test("an outline and its hole survive encoding to within half a pixel", async () => {
  const radii = [300, 40];
  const [outline, ...holes] = radii.map(createRing);

  const rings = decodeRings(await encodeShape({ outline, holes }), PHOTO_SIZE);

  const errors = radii.flatMap((radius, index) =>
    resamplePolygon(rings[index], 200).map((point) =>
      Math.abs(getDistance(point, CENTER) - radius),
    ),
  );
  expect(Math.max(...errors)).toBeLessThan(0.5);
});

test("a very detailed outline is stored in under 6 KB", async () => {
  const outline = resamplePolygon(createRing(700), 4000).map((point, index) =>
    addPoints(point, { x: 3 * Math.sin(index), y: 3 * Math.cos(1.7 * index) }),
  );

  expect(JSON.stringify(await encodeShape({ outline, holes: [] })).length).toBeLessThan(6000);
});
