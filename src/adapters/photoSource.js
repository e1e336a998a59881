import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Linking } from "react-native";
import { PHOTO_LONG_EDGE_PX } from "@/constants/limits";
import { PHOTO_JPEG_QUALITY } from "@/constants/photos";
import { AppError } from "@/domain/AppError";
import { readPhotoMetadata, requireCompleteImage, requireSupportedSize } from "@/domain/photoInput";

// At quality 1 the picker copies the file. At any other it decodes the image at full size.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1, exif: true };

function convertPickerError(error, origin) {
  const errorCode = {
    ERR_USER_REJECTED_PERMISSIONS: `${origin}PermissionDenied`,
    ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: "cameraUnavailable",
    ERR_FAILED_TO_READ_FILE: "unreadableImage",
    ERR_FAILED_TO_READ_IMAGE: "unreadableImage",
    ERR_FAILED_TO_CREATE_FILE: "storageFull",
    ERR_FAILED_TO_WRITE_IMAGE: "storageFull",
  }[error.code];
  return errorCode ? new AppError(errorCode, error.message, { cause: error }) : error;
}

async function launchCamera() {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new AppError("cameraPermissionDenied", `The camera permission's status is ${status}`);
  }
  return launchCameraAsync(PICKER_OPTIONS);
}

/** Decodes upright and at a reduced size. The manipulator would decode every pixel of the file. */
function decodeImage(uri) {
  const maxSize = { maxWidth: PHOTO_LONG_EDGE_PX, maxHeight: PHOTO_LONG_EDGE_PX };
  return Image.loadAsync(uri, maxSize).catch((error) => {
    throw new AppError("unreadableImage", `Cannot decode ${uri}`, { cause: error });
  });
}

/** Android refuses an animation. iOS takes the first frame, also of a HEIC with several images. */
function createManipulatorContext(image) {
  try {
    return ImageManipulator.manipulate(image);
  } catch (error) {
    throw new AppError("unreadableImage", "image is not a bitmap", { cause: error });
  }
}

/** Returns the size in pixels. Of the source's metadata, only the ICC profile reaches the file. */
async function writeJpeg(image, destinationUri) {
  const context = createManipulatorContext(image);
  let renderedImage;
  try {
    renderedImage = await context.renderAsync();
    const saveOptions = { format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY };
    const { uri, width, height } = await renderedImage.saveAsync(saveOptions);
    await new File(uri).move(new File(destinationUri));
    return { width, height };
  } finally {
    renderedImage?.release();
    context.release();
  }
}

/** The system's camera and photo picker. */
export function createPhotoSource(assetStore) {
  async function storeImage(uri, name) {
    const image = await decodeImage(uri);
    let size;
    try {
      await assetStore.writeWith(name, async (temporaryUri) => {
        size = await writeJpeg(image, temporaryUri);
        // On Android the manipulator reports success when the disk fills up during the write.
        requireCompleteImage(await new File(temporaryUri).bytes());
      });
    } finally {
      image.release();
    }
    return size;
  }

  async function importResult(result, name) {
    const asset = result?.assets?.[0];
    if (!asset) {
      return null;
    }
    // The picker copies only what it recognises. Any other `uri` is the user's own file.
    if (asset.type !== "image") {
      throw new AppError("unreadableImage", `asset.type must be "image", received ${asset.type}`);
    }
    const pickedFile = new File(asset.uri);
    try {
      requireSupportedSize(asset);
      requireCompleteImage(await pickedFile.bytes());
      return { name, ...(await storeImage(asset.uri, name)), ...readPhotoMetadata(asset.exif) };
    } finally {
      // The GPS position is still in the picker's copy, and in the one that iOS's loadAsync caches.
      pickedFile.delete();
      await Image.clearDiskCache();
    }
  }

  async function pickPhoto(origin, name) {
    // The system's photo picker needs no permission.
    const pendingResult =
      origin === "camera" ? launchCamera() : launchImageLibraryAsync(PICKER_OPTIONS);
    const result = await pendingResult.catch((error) => {
      throw convertPickerError(error, origin);
    });
    return importResult(result, name);
  }

  return {
    pickPhoto,
    getPendingPhoto: async (name) => importResult(await getPendingResultAsync(), name),
    openSettings: () => Linking.openSettings(),
  };
}
