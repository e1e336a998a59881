import { v4 as createUuid } from "uuid";

/** Matches the name of an original, a cutout or a background photo. Derivatives do not match. */
export const ASSET_NAME_PATTERN = /^[0-9a-f-]{36}\.(jpg|png)$/;

export function createPhotoName() {
  return `${createUuid()}.jpg`;
}

export function createCutoutName() {
  return `${createUuid()}.png`;
}

export function getThumbnailName(cutoutName) {
  return `thumbnail.${cutoutName}`;
}

export function getShadowName(cutoutName) {
  return `shadow.${cutoutName}`;
}

/** Returns the cutout that `fileName` was derived from, or `fileName` if it is no derivative. */
export function getSourceName(fileName) {
  return fileName.replace(/^(thumbnail|shadow)\./, "");
}

/** Returns the names of the image files that a magnet, board or placement references. */
export function getAssetNames(record) {
  if (record.deleted) {
    return [];
  }
  const backgroundPath = record.backgroundType === "photo" ? record.backgroundRef : null;
  return [record.cutoutPath, record.originalPath, backgroundPath].filter(Boolean);
}
