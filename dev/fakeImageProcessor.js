import times from "lodash/times";
import { HIT_MASK_SIZE } from "@/constants/derivatives";
import { MAX_CANDIDATE_COUNT } from "@/constants/vision";
import { AppError } from "@/domain/AppError";
import { getShadowName, getThumbnailName } from "@/domain/assetNames";
import { getRectangleCorners } from "@/utils/geometry/quad";

const OPAQUE_HIT_MASK = "f".repeat(HIT_MASK_SIZE ** 2 / 4);
const CUTOUT_BYTES = Uint8Array.of(7, 8, 9);
const PHOTO_SIZE = { width: 2000, height: 1500 };
const CROP_OPTIONS = {
  maskMode: "outline",
  quarterTurns: 0,
  straightenDegrees: 0,
  rectifiedAspectRatio: 2,
};

function createCandidate(cropQuad, cropOptions) {
  return { outline: cropQuad, cropQuad, cropOptions: { ...CROP_OPTIONS, ...cropOptions } };
}

function createCandidateRow(candidateCount) {
  const pitch = 1 / candidateCount;
  return times(candidateCount, (index) => {
    const region = { x: (index + 0.25) * pitch, y: 0.4, width: pitch / 2, height: 0.2 };
    return createCandidate(getRectangleCorners(region));
  });
}

/**
 * An ImageProcessor with scripted results, for tests that do not look at pixels. It detects
 * `magnetCount` magnets in a row. `pauseCalls(methodName)` holds `detectCandidates` or
 * `renderCutout` until the function that it returns is called.
 */
export function createFakeImageProcessor(assetStore) {
  const pauses = {};

  const imageProcessor = {
    magnetCount: 2,

    pauseCalls(methodName) {
      let resumeCalls;
      pauses[methodName] = new Promise((resolve) => {
        resumeCalls = resolve;
      });
      return resumeCalls;
    },

    async detectCandidates(photo, { signal } = {}) {
      await pauses.detectCandidates;
      if (signal?.aborted) {
        throw new AppError("cancelled", `Detection in ${photo.name} was aborted`);
      }
      const { magnetCount } = imageProcessor;
      return {
        candidates: createCandidateRow(Math.min(magnetCount, MAX_CANDIDATE_COUNT)),
        isTruncated: magnetCount > MAX_CANDIDATE_COUNT,
      };
    },

    detectInRegion: async (photo, region) => createCandidate(getRectangleCorners(region)),

    createQuadCandidate: async (photo, cropQuad, cropOptions) =>
      createCandidate(cropQuad, cropOptions),

    async renderCutout(photo, { cropOptions }, cutoutName) {
      await pauses.renderCutout;
      await assetStore.writeBytes(cutoutName, CUTOUT_BYTES);
      const { rectifiedAspectRatio, quarterTurns } = cropOptions;
      return { aspectRatio: quarterTurns % 2 ? 1 / rectifiedAspectRatio : rectifiedAspectRatio };
    },

    async renderDerivatives(cutoutName) {
      const bytes = await assetStore.readBytes(cutoutName);
      await assetStore.writeBytes(getThumbnailName(cutoutName), bytes);
      await assetStore.writeBytes(getShadowName(cutoutName), bytes);
      return { hitMask: OPAQUE_HIT_MASK };
    },

    getPhotoSize: async () => PHOTO_SIZE,
    releasePhoto: async () => {},
  };
  return imageProcessor;
}
