import uniqBy from "lodash/uniqBy";
import { replaceRejectedKeys } from "@/repositories/cloudFiles";
import { pullImages } from "./pullImages";
import { pullRecords } from "./pullRecords";

/**
 * Downloads and merges records, then downloads images. Files in `skippedKeys` are not requested.
 * Returns the `errorCodes` of the failed downloads, and a `report` of what the device still lacks.
 */
export async function pullCollection(run, listing, skippedKeys) {
  const recordFailures = await pullRecords(run, listing, skippedKeys);
  const { imageFailures, missingImages } = await pullImages(run, listing, skippedKeys);

  const rejectedKeys = listing.entries
    .map(({ key }) => key)
    .filter((key) => run.rejectedKeys.has(key));
  await run.database.runTransaction((connection) => replaceRejectedKeys(connection, rejectedKeys));

  return {
    errorCodes: [...recordFailures, ...imageFailures].map(({ errorCode }) => errorCode),
    report: {
      missingRecordCount: recordFailures.length,
      incompleteRecordNames: uniqBy(missingImages, "id").map(({ name }) => name),
      skippedFileCount: rejectedKeys.length + listing.unknownKeys.length,
      hasNewerFormat: listing.hasNewerFormat,
    },
  };
}
