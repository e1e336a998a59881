import sharp from "sharp";
import { getBoundingBox } from "@/utils/geometry/polygon";
import { getRectangleCorners } from "@/utils/geometry/quad";
import { findMarker, getOpaqueFraction, getPixel } from "../../../test/vision/inspectImage";
import { detectScene, openScene } from "../../../test/vision/openScene";
import { normalizePoints } from "../photoCoordinates";

const FLAT_TILTED_VIEW = { tiltDegrees: 35, tiltAxisDegrees: 30, thicknessMm: 0, fillRatio: 0.5 };
const createPointMatcher = (x, y) => ({ x: expect.closeTo(x, 1.5), y: expect.closeTo(y, 1.5) });

async function loadRenderer(magnet, view = FLAT_TILTED_VIEW) {
  const { candidates, renderCrop } = await detectScene({ ...view, magnets: [magnet] });
  return (optionChanges, renderOptions) => renderCrop(candidates[0], optionChanges, renderOptions);
}

let renderRectangle;
let renderDisc;

beforeAll(async () => {
  renderRectangle = await loadRenderer({ shape: "roundedRectangle", widthMm: 75, heightMm: 50 });
  renderDisc = await loadRenderer({ shape: "disc" });
});

test("a tilted rectangle comes out with its true aspect ratio", async () => {
  expect((await renderRectangle()).aspectRatio).toBeCloseTo(1.5, 1);
});

test.each([
  [0, 0.25, 0.25],
  [1, 0.75, 0.25],
  [2, 0.75, 0.75],
  [3, 0.25, 0.75],
])("%i quarter turns move the top left marker to (%f, %f)", async (quarterTurns, x, y) => {
  expect(findMarker(await renderRectangle({ quarterTurns }))).toEqual(createPointMatcher(x, y));
});

test("positive straightening turns the picture clockwise", async () => {
  const level = findMarker(await renderDisc({ maskMode: "round" }));

  const turned = findMarker(await renderDisc({ maskMode: "round", straightenDegrees: 30 }));

  expect(turned.x - level.x).toBeGreaterThan(0.1);
});

test.each([0, 10])(
  "the rectangle mask is fully opaque when straightened by %i°",
  async (straightenDegrees) => {
    expect(getOpaqueFraction(await renderDisc({ maskMode: "rectangle", straightenDegrees }))).toBe(
      1,
    );
  },
);

test("the round mask turns a tilted disc into a circle", async () => {
  const cutout = await renderDisc({ maskMode: "round" });

  expect([cutout.aspectRatio, getOpaqueFraction(cutout)]).toEqual([
    1,
    expect.closeTo(Math.PI / 4, 1),
  ]);
});

test("a hole is transparent", async () => {
  const renderPerforated = await loadRenderer({ shape: "perforated" }, { thicknessMm: 0 });

  expect(getPixel(await renderPerforated(), 0.5, 0.5).alpha).toBe(0);
});

test("the cutout is cropped to the bounds of its alpha", async () => {
  const { width, height, pixels } = await renderDisc({ straightenDegrees: 20 });

  const bounds = getBoundingBox(pixels.filter(({ alpha }) => alpha > 0 && alpha < 255));

  expect([bounds.width * width, bounds.height * height].map(Math.round)).toEqual([
    width - 1,
    height - 1,
  ]);
});

test.each([
  ["under 2% of the crop gives the plain crop", 900, 1],
  ["over 2% of the crop is applied", 2000, expect.closeTo(0.5, 1)],
])("a triangular mask of %s", async (_, sideInCells, expectedOpaqueFraction) => {
  const rings = [[7500, 5500, sideInCells, 0, 0, sideInCells]];

  expect(getOpaqueFraction(await renderDisc({ rings }))).toEqual(expectedOpaqueFraction);
});

test("maxLongEdge limits the size of a preview", async () => {
  expect((await renderRectangle({}, { maxLongEdge: 96 })).width).toBe(96);
});

test("invalid stored options give the plain corrected crop", async () => {
  const cutout = await renderRectangle({
    rings: "x",
    rectifiedAspectRatio: -1,
    quarterTurns: null,
  });

  expect([cutout.aspectRatio, getOpaqueFraction(cutout)]).toEqual([expect.closeTo(1.5, 1), 1]);
});

test("a magnet whose corners leave the photo keeps its whole face", async () => {
  const magnet = { shape: "roundedRectangle", widthMm: 75, heightMm: 50, rotationDegrees: 20 };
  const renderLarge = await loadRenderer(magnet, { fillRatio: 0.98, thicknessMm: 0 });

  expect(findMarker(await renderLarge())).toEqual({
    x: expect.closeTo(0.25),
    y: expect.closeTo(0.25),
  });
});

test.each([120, 220])(
  "a blue disc of radius %i has no fringe from a yellow table",
  async (radius) => {
    const { assetStore, photo, renderCrop } = await openScene();
    const svg = `<svg width="640" height="480"><rect width="640" height="480" fill="#dcdc28"/>
    <circle cx="320" cy="240" r="${radius}" fill="#2828dc"/></svg>`;
    await assetStore.writeBytes(
      photo.name,
      await sharp(Buffer.from(svg)).blur(0.8).jpeg({ quality: 90 }).toBuffer(),
    );
    const bounds = { x: 320 - radius, y: 240 - radius, width: 2 * radius, height: 2 * radius };
    const cropQuad = normalizePoints(getRectangleCorners(bounds), photo);

    const { pixels } = await renderCrop({ cropQuad, cropOptions: { maskMode: "round" } });

    const getTableFraction = ({ red }) => (red - 0x28) / (0xdc - 0x28);
    expect(pixels.filter((pixel) => pixel.alpha > 0 && getTableFraction(pixel) > 0.15).length).toBe(
      0,
    );
  },
);
