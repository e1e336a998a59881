import { getThumbnailName } from "@/domain/assetNames";
import { embedPngProfile, readJpegProfile, readPngProfile } from "@/utils/iccProfile";

/**
 * Wraps an ImageProcessor so that cutouts and thumbnails carry their photo's ICC profile. Phone
 * cameras write Display P3, expo-image-manipulator cannot convert it, and OpenCV drops the profile.
 * Without it those pixels are displayed as sRGB, which desaturates them.
 */
export function preserveColorProfiles(imageProcessor, assetStore) {
  async function copyProfile(readProfile, sourceName, pngName) {
    const profile = readProfile(await assetStore.readBytes(sourceName));
    if (profile) {
      const pngBytes = await assetStore.readBytes(pngName);
      await assetStore.writeBytes(pngName, embedPngProfile(pngBytes, profile));
    }
  }

  return {
    ...imageProcessor,

    async renderCutout(photo, crop, cutoutName, options) {
      const result = await imageProcessor.renderCutout(photo, crop, cutoutName, options);
      await copyProfile(readJpegProfile, photo.name, cutoutName);
      return result;
    },

    async renderDerivatives(cutoutName) {
      const result = await imageProcessor.renderDerivatives(cutoutName);
      await copyProfile(readPngProfile, cutoutName, getThumbnailName(cutoutName));
      return result;
    },
  };
}
