import assert from "node:assert/strict";
import sharp from "sharp";
import { getDistance } from "@/utils/geometry/point";
import { getBoundingBox } from "@/utils/geometry/polygon";
import { normalizePoints } from "@/vision/photoCoordinates";
import { createNodeImageProcessor } from "../nodeImageProcessor";
import { loadNodeOpenCv } from "../nodeOpenCv";
import { createScene } from "../scenes/createScene";
import { createDirectoryAssetStore } from "../vision/directoryAssetStore";
import { findMarker, getOpaqueFraction, getPixel, inspectImage } from "../vision/inspectImage";
import { scoreCandidates } from "../vision/scoreCandidates";
import { loadNativeScript } from "./loadNativeScript";

const MARKER_POSITION = { x: 0.25, y: 0.25 };

function assertBelow(actual, limit) {
  assert.ok(actual < limit, `actual must be below ${limit}, received ${actual}`);
}

/** Resolves to `{ title: test }` for the ImageProcessor on the phone's backend. */
export async function createPipelineTests(directory) {
  const runEntry = await loadNativeScript("test/native/processorEntry.js");
  const callNative = (methodName, ...parameters) => runEntry({ directory, methodName, parameters });
  const assetStore = createDirectoryAssetStore(directory);
  const readPng = async (name) => inspectImage(await assetStore.readBytes(name));
  const cv = await loadNodeOpenCv();

  const magnets = ["rectangle", "disc", "roundedRectangle", "irregular"].map((shape) => ({
    shape,
  }));
  const scene = await createScene({
    width: 2048,
    height: 1536,
    surface: "wood",
    magnets,
    tiltDegrees: 30,
  });
  const photo = { name: "photo.jpg", focalLength35mm: scene.focalLength35mm };
  await assetStore.writeBytes(photo.name, scene.jpeg);
  const { candidates } = callNative("detectCandidates", photo);
  const [rectangle, disc] = candidates;
  const trueQuad = normalizePoints(scene.magnets[0].corners, scene);

  async function getDecodedSize(bytes) {
    await assetStore.writeBytes("input.jpg", bytes);
    return callNative("getPhotoSize", "input.jpg");
  }

  return {
    "detectCandidates finds and corrects every magnet"() {
      const scores = scoreCandidates(cv, scene, candidates);
      assert.deepEqual(
        scores.map(({ needsNoFix }) => needsNoFix),
        [true, true, true, true],
      );
    },

    async "detectCandidates agrees with OpenCV.js"() {
      const expected = await createNodeImageProcessor(assetStore).detectCandidates(photo);
      const expectedCorners = expected.candidates.flatMap(({ cropQuad }) => cropQuad);
      const corners = candidates.flatMap(({ cropQuad }) => cropQuad);
      assert.equal(corners.length, expectedCorners.length);
      corners.forEach((corner, index) =>
        assertBelow(getDistance(corner, expectedCorners[index]), 0.002),
      );
    },

    "detectInRegion corrects the magnet inside a drawn rectangle"() {
      const candidate = callNative("detectInRegion", photo, getBoundingBox(trueQuad));
      assert.ok(scoreCandidates(cv, scene, [candidate])[0].needsNoFix);
    },

    "createQuadCandidate recovers the true aspect ratio"() {
      const { cropOptions } = callNative("createQuadCandidate", photo, trueQuad);
      assertBelow(Math.abs(cropOptions.rectifiedAspectRatio - scene.magnets[0].aspectRatio), 0.02);
    },

    async "renderCutout writes an upright PNG in the photo's colours"() {
      callNative("renderCutout", photo, rectangle, "rectangle.png");
      assertBelow(getDistance(findMarker(await readPng("rectangle.png")), MARKER_POSITION), 0.02);
    },

    async "renderCutout writes the mask as alpha"() {
      callNative("renderCutout", photo, disc, "disc.png", { maxLongEdge: 160 });
      assertBelow(Math.abs(getOpaqueFraction(await readPng("disc.png")) - Math.PI / 4), 0.03);
    },

    async "renderDerivatives writes a thumbnail with the cutout's colours and alpha"() {
      callNative("renderCutout", photo, disc, "source.png");
      callNative("renderDerivatives", "source.png");
      const thumbnail = await readPng("thumbnail.source.png");
      assertBelow(getDistance(findMarker(thumbnail), MARKER_POSITION), 0.1);
      assert.equal(getPixel(thumbnail, 0, 0).alpha, 0);
    },

    async "a greyscale JPEG is decoded"() {
      const jpeg = await sharp(scene.jpeg).resize(200).toColourspace("b-w").toBuffer();
      assert.deepEqual(await getDecodedSize(jpeg), { width: 200, height: 150 });
    },

    async "a file that is not an image is reported as unreadable"() {
      assert.deepEqual(await getDecodedSize(Buffer.from("text")), { errorCode: "unreadableImage" });
    },

    async "an empty file is reported as unreadable"() {
      assert.deepEqual(await getDecodedSize(Buffer.alloc(0)), { errorCode: "unreadableImage" });
    },
  };
}
