import { isNewerFormatKey, parseImageKey, parseRecordKey } from "./cloudKeys";

/** Identifies a record among the records of every entity. */
export function getQualifiedId({ entity, id }) {
  return `${entity}.${id}`;
}

/**
 * Indexes the entries of `CloudStore.list()`. `recordFiles` holds the versions of each record by
 * qualified id, newest first, and `imageFiles` holds the images by asset name.
 */
export function createListing(entries) {
  const recordFiles = new Map();
  const imageFiles = new Map();
  const unknownKeys = [];

  for (const entry of entries) {
    const version = parseRecordKey(entry.key);
    const assetName = parseImageKey(entry.key);
    if (version) {
      const qualifiedId = getQualifiedId(version);
      const files = recordFiles.get(qualifiedId) ?? [];
      files.push({ ...entry, ...version });
      recordFiles.set(qualifiedId, files);
    } else if (assetName) {
      imageFiles.set(assetName, { ...entry, assetName });
    } else {
      unknownKeys.push(entry.key);
    }
  }
  recordFiles.forEach((files) => files.sort((first, second) => (first.key < second.key ? 1 : -1)));

  return {
    entries,
    recordFiles,
    imageFiles,
    unknownKeys,
    hasNewerFormat: unknownKeys.some(isNewerFormatKey),
  };
}

export function hasCollection({ recordFiles, hasNewerFormat }) {
  const isLiveMagnetOrBoard = ([newestFile]) =>
    newestFile.entity !== "placement" && !newestFile.deleted;
  return hasNewerFormat || [...recordFiles.values()].some(isLiveMagnetOrBoard);
}
