import * as fc from "fast-check";
import sharp from "sharp";
import { getDistance, getMeanPoint } from "@/utils/geometry/point";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { createScene } from "../../../test/scenes/createScene";
import { SURFACE_NAMES } from "../../../test/scenes/surfaces";
import { anyView } from "../../../test/vision/anyView";
import { detectJpegOutlines, detectSceneOutlines } from "../../../test/vision/detectSceneOutlines";

const DOOR_WHITE = "#e4e4e0";
const ALL_CLUTTER = ["tableEdge", "doorEdge", "handle"];
const LEVEL_PLAQUE = { shape: "roundedRectangle", widthMm: 60, heightMm: 45, rotationDegrees: 0 };

test.each([
  ...SURFACE_NAMES.map((surface) => [
    `on a ${surface} surface`,
    { surface, magnets: 4, tiltDegrees: 20 },
  ]),
  ["without their deep shadows", { magnets: 4, shadowOpacity: 0.7, thicknessMm: 5 }],
  ["2 mm apart", { surface: "steel", magnets: Array(4).fill(LEVEL_PLAQUE), gapMm: 2 }],
  ["that touch in a circle", { magnets: Array(4).fill({ shape: "disc", widthMm: 60 }), gapMm: 0 }],
  ["that are white on white", { magnets: [{ color: DOOR_WHITE }, { color: DOOR_WHITE }] }],
  ["with a white border on white", { magnets: [{ borderColor: DOOR_WHITE }] }],
  ["with wavy edges", { surface: "wood", magnets: [{ shape: "wavyPlaque" }] }],
  ["that fill the frame", { surface: "wood", fillRatio: 0.98 }],
  ["that the frame cuts", { surface: "cork", magnets: [{ shape: "disc" }], fillRatio: 1.05 }],
  ["beside a handle, a door edge and a table edge", { magnets: 3, clutter: ALL_CLUTTER }],
  ["without their side wall", { thicknessMm: 4, tiltDegrees: 40 }],
  ["in a 200 px photo", { width: 200, height: 150 }],
])("outlines magnets %s", async (_, options) => {
  const { scene, detections, minIou } = await detectSceneOutlines(options);

  expect(detections).toHaveLength(scene.magnets.length);
  expect(minIou).toBeGreaterThan(0.96);
});

test("outlines every magnet from any view", () =>
  fc.assert(
    fc.asyncProperty(anyView, fc.constantFrom(...SURFACE_NAMES), async (view, surface) => {
      const { minIou } = await detectSceneOutlines({ ...view, surface, magnets: 4 });

      expect(minIou).toBeGreaterThan(0.93);
    }),
    { seed: 1, numRuns: 8, endOnFailure: true },
  ));

test.each(SURFACE_NAMES)("reports nothing on an empty %s surface with clutter", async (surface) => {
  const { detections } = await detectSceneOutlines({ surface, magnets: 0, clutter: ALL_CLUTTER });

  expect(detections).toHaveLength(0);
});

test("finds a hole at its true size", async () => {
  const { scene, detections } = await detectSceneOutlines({
    surface: "steel",
    magnets: [{ shape: "perforated" }],
  });

  const expectedArea = getPolygonArea(scene.magnets[0].holes[0]);
  const areaRatios = detections[0].holes.map((hole) => getPolygonArea(hole) / expectedArea);
  expect(areaRatios).toEqual([expect.closeTo(1, 1)]);
});

test("a region yields only its own magnet, in the photo's coordinates", async () => {
  const { jpeg, width, height, magnets } = await createScene({ magnets: 2 });

  const detections = await detectJpegOutlines(jpeg, {
    x: width / 2,
    y: 100,
    width: width / 2,
    height: height - 200,
  });

  const expectedCenter = getMeanPoint(magnets[1].outline);
  expect(detections).toHaveLength(1);
  expect(getDistance(getMeanPoint(detections[0].outline), expectedCenter)).toBeLessThan(1);
});

describe("on a surface without noise", () => {
  async function detectDrawing(elements) {
    const svg = `<svg width="1280" height="960"><rect width="1280" height="960" fill="#ddd"/>${elements}</svg>`;
    return detectJpegOutlines(await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer());
  }

  test("the outline lies within a pixel of the edge, not on its JPEG ringing", async () => {
    const [{ outline }] = await detectDrawing(`<circle cx="640" cy="480" r="200" fill="#22d"/>`);

    const errors = outline.map((point) => Math.abs(getDistance(point, { x: 640, y: 480 }) - 200));
    expect(Math.max(...errors)).toBeLessThan(1);
  });

  test("print in the surface's colour is not a hole", async () => {
    const [{ holes }] = await detectDrawing(`
      <rect x="340" y="280" width="600" height="400" fill="#1f6fb2"/>
      <circle cx="640" cy="480" r="90" fill="#ddd"/>`);

    expect(holes).toEqual([]);
  });

  test("a magnet in the surface's colour reaches to the hairline around it", async () => {
    const detections = await detectDrawing(`
      <rect x="340" y="280" width="600" height="400" fill="#ddd" stroke="#ccc" stroke-width="2"/>
      <circle cx="560" cy="460" r="80" fill="#c33"/>`);

    const areaRatios = detections.map(({ outline }) => getPolygonArea(outline) / (600 * 400));
    expect(areaRatios).toEqual([expect.closeTo(1, 1)]);
  });

  test("a thin part does not divide a magnet", async () => {
    const detections = await detectDrawing(`
      <path d="M640,120L690,240L840,200L720,320L560,320L440,200L590,240Z" fill="#1d8a5b"/>
      <rect x="630" y="300" width="20" height="320" fill="#b5651d"/>
      <rect x="440" y="600" width="400" height="140" fill="#1f6fb2"/>`);

    expect(detections).toHaveLength(1);
  });
});
