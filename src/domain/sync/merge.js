import { getNextUpdatedAt } from "../dates";
import { getRecordKey } from "./cloudKeys";
import { getQualifiedId } from "./cloudListing";

// A version is `{ entity, id, updatedAt, deviceId, deleted }`. `rejectedKeys` is the set of cloud
// files that failed validation: such a file never wins a merge and is never removed.

/** Returns the cloud key of each of `localVersions`, by qualified id. */
export function indexLocalKeys(localVersions) {
  return new Map(
    localVersions.map((version) => [
      getQualifiedId(version),
      getRecordKey(version.entity, version),
    ]),
  );
}

/** Returns, for each record that the cloud has later versions of, those files, newest first. */
export function selectDownloads(listing, localKeys, rejectedKeys) {
  return [...listing.recordFiles].flatMap(([qualifiedId, files]) => {
    const localKey = localKeys.get(qualifiedId) ?? "";
    const newerFiles = files.filter(({ key }) => key > localKey && !rejectedKeys.has(key));
    const changesLocalData = newerFiles.some(({ deleted }) => !deleted || localKey !== "");
    return changesLocalData ? [newerFiles] : [];
  });
}

/** Returns the row that replaces `localRecord`, or null if `cloudRecord` changes nothing. */
export function mergeRecord(entity, localRecord, cloudRecord) {
  const isCloudWinner = localRecord
    ? getRecordKey(entity, cloudRecord) > getRecordKey(entity, localRecord)
    : !cloudRecord.deleted;
  // A cloud tombstone has no fields of its own, so its row keeps the local ones.
  return isCloudWinner ? { ...localRecord, ...cloudRecord, syncState: "synced" } : null;
}

/**
 * Returns the tombstone of a placement whose magnet or board another device deleted. It follows
 * `placement` by 1 ms, so every device derives the same one and it overrides no later edit.
 */
export function createCascadeTombstone(placement) {
  const updatedAt = getNextUpdatedAt(placement.updatedAt, 0);
  return { ...placement, updatedAt, deleted: true, syncState: "pending" };
}

/** Returns the tombstones of placements that have no local row. Only a placement's id can recur. */
export function selectUnmatchedTombstones(listing, localKeys) {
  return [...listing.recordFiles]
    .filter(([qualifiedId]) => !localKeys.has(qualifiedId))
    .map(([, [newestFile]]) => newestFile)
    .filter(({ entity, deleted }) => entity === "placement" && deleted);
}

/** Returns what the cloud holds of a local version: "uploaded", "queued", "superseded" or "absent". */
export function getCloudState(listing, version, rejectedKeys) {
  const localKey = getRecordKey(version.entity, version);
  const files = listing.recordFiles.get(getQualifiedId(version)) ?? [];
  const matchingFile = files.find(({ key }) => key === localKey);
  if (matchingFile) {
    return matchingFile.isUploaded ? "uploaded" : "queued";
  }
  const isSuperseded = files.some(({ key }) => key > localKey && !rejectedKeys.has(key));
  return isSuperseded ? "superseded" : "absent";
}

// A tombstone with no local row matches too, because local tombstones are purged.
function isConfirmedVersion(file, localKey) {
  return file.isUploaded && (localKey ? file.key === localKey : file.deleted);
}

/** Returns the record files that precede a version which is both uploaded and held locally. */
export function selectPredecessors(listing, localKeys, rejectedKeys) {
  return [...listing.recordFiles].flatMap(([qualifiedId, files]) => {
    const validFiles = files.filter(({ key }) => !rejectedKeys.has(key));
    const localKey = localKeys.get(qualifiedId);
    const confirmedIndex = validFiles.findIndex((file) => isConfirmedVersion(file, localKey));
    return confirmedIndex === -1 ? [] : validFiles.slice(confirmedIndex + 1);
  });
}

/** True if this device holds the newest version of every cloud record, and so knows its images. */
export function isPullComplete(listing, localKeys, rejectedKeys) {
  const isPulled = ([qualifiedId, [newestFile]]) =>
    !rejectedKeys.has(newestFile.key) && isConfirmedVersion(newestFile, localKeys.get(qualifiedId));
  return !listing.hasNewerFormat && [...listing.recordFiles].every(isPulled);
}
