import noop from "lodash/noop";
import { getShadowName, getSourceName, getThumbnailName } from "@/domain/assetNames";
import { findUnreferencedAssets } from "@/repositories/assetReferences";
import { deleteHitMasks } from "@/repositories/hitMasks";
import { dequeueChanges } from "@/repositories/outbox";

/** The lifetime of image files: a file stays while a record references it or a caller retains it. */
export function createAssetService({ database, assetStore }) {
  const retentions = new Set();

  function isRetained(name) {
    return [...retentions].some((retainedNames) => retainedNames.has(name));
  }

  async function removeAssets(connection, names) {
    const unreferencedNames = await findUnreferencedAssets(connection, names);
    const removedNames = [];
    for (const name of unreferencedNames) {
      if (!isRetained(name)) {
        const fileNames = [name, getThumbnailName(name), getShadowName(name)];
        await Promise.all(fileNames.map((fileName) => assetStore.removeFile(fileName)));
        removedNames.push(name);
      }
    }
    await deleteHitMasks(connection, removedNames);
    await dequeueChanges(connection, "asset", removedNames);
  }

  /** Never rejects: `removeOrphans` finds any file that a failure leaves behind. */
  async function removeUnreferenced(names) {
    if (names.length > 0) {
      // The transaction stops a write from referencing a file between its check and its removal.
      await database.runTransaction((connection) => removeAssets(connection, names)).catch(noop);
    }
  }

  /** Keeps `names` on disk until the returned function is called. Retain before writing a file. */
  function retainAssets(names) {
    const retainedNames = new Set(names);
    retentions.add(retainedNames);
    return function releaseAssets() {
      retentions.delete(retainedNames);
      return removeUnreferenced(names);
    };
  }

  /** Removes the files of work that was interrupted by the app closing. */
  async function removeOrphans() {
    const fileNames = await assetStore.listNames();
    await removeUnreferenced(fileNames.map(getSourceName));
  }

  return { getUri: assetStore.getUri, retainAssets, removeUnreferenced, removeOrphans };
}
