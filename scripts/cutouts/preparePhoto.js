import { parse as parseExif } from "exifr";
import sharp from "sharp";
import { PHOTO_LONG_EDGE_PX } from "@/constants/limits";
import { MAX_PHOTO_PIXEL_COUNT, PHOTO_JPEG_QUALITY } from "@/constants/photos";
import { AppError } from "@/domain/AppError";

/** `exif` is a TIFF block, after an "Exif" header in some formats. */
async function readFocalLength(exif) {
  const tiff = exif.subarray(exif.toString("latin1").search(/II|MM/));
  const tags = await parseExif(tiff, ["FocalLengthIn35mmFormat"]).catch(() => null);
  return tags?.FocalLengthIn35mmFormat || null;
}

function throwUnreadable(cause) {
  const reason = cause.message.split("\n")[0];
  throw new AppError("unreadableImage", `Cannot decode the image: ${reason}`, { cause });
}

/** Does what the app's PhotoSource does: makes an upright sRGB JPEG of at most 2048 px. */
export async function preparePhoto(pathOrBytes) {
  const image = sharp(pathOrBytes, { limitInputPixels: false, failOn: "truncated" });
  const { width, height, exif } = await image.metadata().catch(throwUnreadable);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new AppError(
      "imageTooLarge",
      `${width} × ${height} exceeds ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
  const { data, info } = await image
    .autoOrient()
    .resize(PHOTO_LONG_EDGE_PX, PHOTO_LONG_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .jpeg({ quality: 100 * PHOTO_JPEG_QUALITY, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadable);
  const focalLength35mm = exif ? await readFocalLength(exif) : null;
  return { jpeg: data, width: info.width, height: info.height, focalLength35mm };
}
