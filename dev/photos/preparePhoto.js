// The default entry imports Node modules dynamically, which Metro cannot bundle.
import exifr from "exifr/dist/lite.umd.js";
import { PHOTO_LONG_EDGE_PX } from "@/constants/limits";
import { PHOTO_JPEG_QUALITY } from "@/constants/photos";
import { AppError } from "@/domain/AppError";
import { readPhotoMetadata, requireCompleteImage, requireSupportedSize } from "@/domain/photoInput";

/** Reads the header. The browser decodes the pixels, upright, when the image is first drawn. */
function loadImage(blob) {
  const image = new Image();
  return new Promise((resolve, reject) => {
    image.onload = () => resolve(image);
    image.onerror = () =>
      reject(new AppError("unreadableImage", `Cannot decode ${blob.size} bytes of ${blob.type}`));
    image.src = URL.createObjectURL(blob);
  }).finally(() => URL.revokeObjectURL(image.src));
}

async function encodeJpeg(image) {
  const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_JPEG_QUALITY });
  return { jpegBytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}

async function readMetadata(bytes) {
  // exifr rejects a format that it does not know.
  const exif = await exifr.parse(bytes, { reviveValues: false, gps: false }).catch(() => null);
  return readPhotoMetadata({ ...exif, FocalLengthIn35mmFilm: exif?.FocalLengthIn35mmFormat });
}

/** Does in the browser what the phone's PhotoSource does with a picked file. */
export async function preparePhoto(blob) {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  requireCompleteImage(bytes);
  const image = await loadImage(blob);
  requireSupportedSize(image);
  return { ...(await encodeJpeg(image)), ...(await readMetadata(bytes)) };
}
