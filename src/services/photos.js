import { createPhotoName } from "@/domain/assetNames";
import { isFutureDate } from "@/domain/dates";

/**
 * Brings photos into the AssetStore. `pickPhoto` and `getPendingPhoto` resolve with
 * `{ photo, releaseAssets }`, or with null when there is no photo. The file is retained until
 * `releaseAssets` is called.
 */
export function createPhotoService({ photoSource, assets, getTime }) {
  async function importPhoto(writePhoto) {
    const name = createPhotoName();
    const releaseAssets = assets.retainAssets([name]);
    const photo = await writePhoto(name).catch(async (error) => {
      await releaseAssets();
      throw error;
    });
    if (photo === null) {
      await releaseAssets();
      return null;
    }
    // A camera with a wrong clock must not suggest a date that the form would refuse.
    const takenOn = photo.takenOn && !isFutureDate(photo.takenOn, getTime()) ? photo.takenOn : null;
    return { photo: { ...photo, takenOn }, releaseAssets };
  }

  return {
    /** `origin` is "camera" or "library". */
    pickPhoto: (origin) => importPhoto((name) => photoSource.pickPhoto(origin, name)),
    /** The photo that was being picked when Android destroyed the app's activity. */
    getPendingPhoto: () => importPhoto((name) => photoSource.getPendingPhoto(name)),
    openSettings: () => photoSource.openSettings(),
  };
}
