import { AppError } from "@/domain/AppError";

const PHOTO_BYTES = Uint8Array.of(4, 5, 6);

/** A PhotoSource whose `outcome` is "success", "cancelled" or the code of an AppError. */
export function createFakePhotoSource(assetStore) {
  async function writePhoto(name) {
    await assetStore.writeBytes(name, PHOTO_BYTES);
    return { name, width: 2000, height: 1500, focalLength35mm: 26, takenOn: photoSource.takenOn };
  }

  const photoSource = {
    outcome: "success",
    takenOn: null,
    hasPendingPhoto: false,
    openSettingsCount: 0,

    async pickPhoto(origin, name) {
      const { outcome } = photoSource;
      if (outcome === "cancelled") {
        return null;
      }
      if (outcome !== "success") {
        throw new AppError(outcome, `The outcome for ${origin} is set to ${outcome}`);
      }
      return writePhoto(name);
    },

    async getPendingPhoto(name) {
      const { hasPendingPhoto } = photoSource;
      photoSource.hasPendingPhoto = false;
      return hasPendingPhoto ? writePhoto(name) : null;
    },

    async openSettings() {
      photoSource.openSettingsCount += 1;
    },
  };
  return photoSource;
}
