import { getBoundingBox } from "@/utils/geometry/polygon";
import { getRectangleCorners, scaleQuad } from "@/utils/geometry/quad";
import { createPoints } from "../../../test/vision/createPoints";
import { getOpaqueFraction } from "../../../test/vision/inspectImage";
import { detectScene, openScene } from "../../../test/vision/openScene";
import { normalizePoints } from "../photoCoordinates";

const DRAWN_QUAD = createPoints(0.21, 0.2, 0.7, 0.25, 0.75, 0.8, 0.15, 0.7);
const SCENE_OPTIONS = {
  magnets: [{ shape: "rectangle", widthMm: 75, heightMm: 50 }, { shape: "disc" }],
  tiltDegrees: 35,
  thicknessMm: 0,
  gapMm: 25,
};
let tilted;
let empty;

const getTrueQuad = (index) => normalizePoints(tilted.scene.magnets[index].corners, tilted.scene);
const getLooseRegion = (index) => getBoundingBox(scaleQuad(getTrueQuad(index), 1.1));

beforeAll(async () => {
  tilted = await detectScene(SCENE_OPTIONS);
  empty = await openScene({ magnets: 0 });
});

describe("a drawn rectangle", () => {
  test("is corrected by the edges of the magnet inside it", async () => {
    const { processor, photo } = await openScene(SCENE_OPTIONS);

    const { cropOptions } = await processor.detectInRegion(photo, getLooseRegion(0));

    expect(cropOptions.rectifiedAspectRatio).toBeCloseTo(1.5, 1);
  });

  test("around a disc is corrected by the photo's other magnets", async () => {
    const { cropOptions } = await tilted.processor.detectInRegion(tilted.photo, getLooseRegion(1));

    expect(cropOptions.rectifiedAspectRatio).toBeCloseTo(1, 1);
  });

  test.each([
    ["part of the photo", { x: 0.25, y: 0.25, width: 0.5, height: 0.25 }],
    ["the whole photo", { x: 0, y: 0, width: 1, height: 1 }],
    ["a few pixels in a corner", { x: 0.995, y: 0.995, width: 0.005, height: 0.005 }],
    ["a thin strip", { x: 0, y: 0, width: 1, height: 0.004 }],
  ])("over %s with no magnet becomes the plain crop", async (_, region) => {
    const candidate = await empty.processor.detectInRegion(empty.photo, region);

    const cutout = await empty.renderCrop(candidate);

    expect([cutout.width, getOpaqueFraction(cutout)]).toEqual([Math.round(region.width * 640), 1]);
  });
});

describe("a drawn quad", () => {
  test("is kept exactly as drawn", async () => {
    const { cropQuad } = await tilted.processor.createQuadCandidate(tilted.photo, DRAWN_QUAD);

    expect(cropQuad).toEqual(DRAWN_QUAD);
  });

  test("gets the outline of the magnet inside it", async () => {
    const candidate = await tilted.processor.createQuadCandidate(tilted.photo, getTrueQuad(1));

    expect(getOpaqueFraction(await tilted.renderCrop(candidate))).toBeCloseTo(Math.PI / 4, 1);
  });

  test("with no magnet inside gives the plain crop", async () => {
    const candidate = await empty.processor.createQuadCandidate(empty.photo, DRAWN_QUAD);

    const cutout = await empty.renderCrop(candidate);

    expect([candidate.outline, getOpaqueFraction(cutout)]).toEqual([DRAWN_QUAD, 1]);
  });

  test("with the rectangle mask is corrected by the photo's pose, without detection", async () => {
    const { cropOptions } = await tilted.processor.createQuadCandidate(
      tilted.photo,
      getTrueQuad(0),
      { maskMode: "rectangle" },
    );

    expect(cropOptions).toMatchObject({ rectifiedAspectRatio: expect.closeTo(1.5, 1), rings: [] });
  });

  test("is rejected when it is crossed", async () => {
    const [topLeft, topRight, ...bottom] = getRectangleCorners({ width: 1, height: 1 });

    const promise = empty.processor.createQuadCandidate(empty.photo, [
      topRight,
      topLeft,
      ...bottom,
    ]);

    await expect(promise).rejects.toThrow(/convex and clockwise/);
  });
});

describe("moving the handles", () => {
  function moveHandles({ cropQuad, cropOptions }, factor) {
    return tilted.processor.createQuadCandidate(
      tilted.photo,
      scaleQuad(cropQuad, factor),
      cropOptions,
    );
  }

  test("keeps the user's mask, turns and straightening", async () => {
    const choices = { maskMode: "round", quarterTurns: 3, straightenDegrees: -4 };

    const { cropOptions } = await moveHandles(
      { cropQuad: getTrueQuad(1), cropOptions: choices },
      1.02,
    );

    expect(cropOptions).toMatchObject(choices);
  });

  test("inwards clips the outline", async () => {
    const disc = await tilted.renderCrop(tilted.candidates[1]);

    const clipped = await tilted.renderCrop(await moveHandles(tilted.candidates[1], 0.6));

    expect(clipped.width / disc.width).toBeCloseTo(0.6, 1);
  });

  test("away from the previous outline detects a new one", async () => {
    const [rectangle, disc] = tilted.candidates;

    const candidate = await moveHandles({ ...disc, cropOptions: rectangle.cropOptions }, 1.1);

    expect(getOpaqueFraction(await tilted.renderCrop(candidate))).toBeCloseTo(Math.PI / 4, 1);
  });
});
