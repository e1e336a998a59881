import { z } from "zod";
import {
  MAX_PHOTO_ELONGATION,
  MAX_PHOTO_PIXEL_COUNT,
  MIN_PHOTO_LONG_EDGE_PX,
} from "@/constants/photos";
import { isTruncatedImage } from "@/utils/isTruncatedImage";
import { AppError } from "./AppError";

// Cameras write 0 for an unknown focal length, and zeros or spaces for an unknown date.
const focalLengthSchema = z.coerce.number().positive().nullable().catch(null);
const takenOnSchema = z.iso.date().nullable().catch(null);

/** Throws unless an image of this size, as its header gives it, may be decoded. */
export function requireSupportedSize({ width, height }) {
  const longEdge = Math.max(width, height);
  const shortEdge = Math.min(width, height);
  const message = `Unsupported image size: width ${width}, height ${height}`;
  if (!(shortEdge > 0)) {
    throw new AppError("unreadableImage", message);
  }
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new AppError("imageTooLarge", message);
  }
  if (longEdge < MIN_PHOTO_LONG_EDGE_PX) {
    throw new AppError("imageTooSmall", message);
  }
  if (longEdge / shortEdge > MAX_PHOTO_ELONGATION) {
    throw new AppError("imageTooNarrow", message);
  }
}

/** Decoders accept a truncated file and fill in the missing rows, so it is rejected beforehand. */
export function requireCompleteImage(bytes) {
  if (isTruncatedImage(bytes)) {
    throw new AppError("truncatedImage", `The image data ends early, after ${bytes.length} bytes`);
  }
}

/** Returns `{ focalLength35mm, takenOn }`, each null when `exif` does not give it. */
export function readPhotoMetadata(exif) {
  // The tag's name on Android, then on iOS.
  const focalLength = exif?.FocalLengthIn35mmFilm ?? exif?.FocalLenIn35mmFilm;
  const [date] = String(exif?.DateTimeOriginal).split(" ");
  return {
    focalLength35mm: focalLengthSchema.parse(focalLength),
    takenOn: takenOnSchema.parse(date.replaceAll(":", "-")),
  };
}
