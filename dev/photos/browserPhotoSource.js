import { AppError } from "@/domain/AppError";
import { useSwitches } from "../preview/switches";
import { choosePhotoBlob } from "./PhotoChooser";
import { preparePhoto } from "./preparePhoto";

/** A PhotoSource that offers the sample photos and the computer's files, for either origin. */
export function createBrowserPhotoSource(assetStore) {
  return {
    async pickPhoto(origin, name) {
      if (useSwitches.getState().permissionDenied) {
        throw new AppError(`${origin}PermissionDenied`, "permissionDenied is on");
      }
      const blob = await choosePhotoBlob(origin);
      if (blob === null) {
        return null;
      }
      const { jpegBytes, ...photo } = await preparePhoto(blob);
      await assetStore.writeBytes(name, jpegBytes);
      return { name, ...photo };
    },

    getPendingPhoto: async () => null,

    /** Acts as a user who grants the permission in the phone's settings and comes back. */
    openSettings: async () => useSwitches.setState({ permissionDenied: false }),
  };
}
