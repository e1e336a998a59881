import { ASSET_NAME_PATTERN } from "../assetNames";

const FORMAT_VERSION = 1;
const TIMESTAMP_DIGIT_COUNT = 14;
const IMAGE_KEY_PREFIX = `v${FORMAT_VERSION}.asset.`;
const RECORD_KEY_PATTERN =
  /^v1\.(magnet|board|placement)\.([0-9a-f-]{36})\.(\d{14})\.([0-9a-f]{16})\.(json|deleted)$/;

export function getImageKey(assetName) {
  return `${IMAGE_KEY_PREFIX}${assetName}`;
}

/**
 * Returns the key of one version of a record. The keys of a record sort in merge order: by
 * `updatedAt`, then by `deviceId`, then a live version after a tombstone.
 */
export function getRecordKey(entity, { id, updatedAt, deviceId, deleted }) {
  const timestamp = String(Date.parse(updatedAt)).padStart(TIMESTAMP_DIGIT_COUNT, "0");
  const extension = deleted ? "deleted" : "json";
  return `v${FORMAT_VERSION}.${entity}.${id}.${timestamp}.${deviceId}.${extension}`;
}

/** Returns the asset name in `key`, or null if `key` is not the key of an image. */
export function parseImageKey(key) {
  const assetName = key.slice(IMAGE_KEY_PREFIX.length);
  return key.startsWith(IMAGE_KEY_PREFIX) && ASSET_NAME_PATTERN.test(assetName) ? assetName : null;
}

/** Returns the fields in `key`, or null if `key` is not the key of a record. */
export function parseRecordKey(key) {
  const match = RECORD_KEY_PATTERN.exec(key);
  if (!match) {
    return null;
  }
  const [, entity, id, timestamp, deviceId, extension] = match;
  const updatedAt = new Date(Number(timestamp)).toISOString();
  return { entity, id, updatedAt, deviceId, deleted: extension === "deleted" };
}

export function isNewerFormatKey(key) {
  return Number(/^v(\d+)\./.exec(key)?.[1]) > FORMAT_VERSION;
}
