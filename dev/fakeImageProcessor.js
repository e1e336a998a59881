import { HIT_MASK_SIZE } from "@/constants/derivatives";
import { getShadowName, getThumbnailName } from "@/domain/assetNames";

const OPAQUE_HIT_MASK = "f".repeat(HIT_MASK_SIZE ** 2 / 4);

/** An ImageProcessor with scripted results, for tests that do not look at pixels. */
export function createFakeImageProcessor(assetStore) {
  return {
    async renderDerivatives(cutoutName) {
      const bytes = await assetStore.readBytes(cutoutName);
      await assetStore.writeBytes(getThumbnailName(cutoutName), bytes);
      await assetStore.writeBytes(getShadowName(cutoutName), bytes);
      return { hitMask: OPAQUE_HIT_MASK };
    },
  };
}
