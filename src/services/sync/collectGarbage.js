import { RETENTION_MS } from "@/constants/sync";
import { getImageKey } from "@/domain/sync/cloudKeys";
import { indexLocalKeys, isPullComplete, selectPredecessors } from "@/domain/sync/merge";
import { findUnreferencedAssets } from "@/repositories/assetReferences";
import {
  insertUnreferencedImages,
  pruneUnreferencedImages,
  takeExpiredImages,
} from "@/repositories/cloudFiles";
import { purgeTombstones } from "@/repositories/tombstones";
import { listOrphanedPlacementIds, listVersions } from "@/repositories/versions";
import { runTransfers } from "./transfers";

async function findExpiredImageKeys({ getTime, rejectedKeys }, connection, listing, localKeys) {
  const names = await findUnreferencedAssets(connection, [...listing.imageFiles.keys()]);
  await pruneUnreferencedImages(connection, names);
  if (!isPullComplete(listing, localKeys, rejectedKeys)) {
    return [];
  }
  await insertUnreferencedImages(connection, names, getTime());
  const expiredNames = await takeExpiredImages(connection, getTime() - RETENTION_MS);
  return expiredNames.map(getImageKey).filter((key) => !rejectedKeys.has(key));
}

async function purgeExpiredTombstones({ getTime }, connection) {
  // An orphaned placement is recognised only by the tombstone of its magnet or board.
  if ((await listOrphanedPlacementIds(connection)).length === 0) {
    await purgeTombstones(connection, new Date(getTime() - RETENTION_MS).toISOString());
  }
}

/** Removes expired local tombstones, replaced record files and long-unreferenced cloud images. */
export async function collectGarbage(run, listing) {
  const obsoleteKeys = await run.database.runTransaction(async (connection) => {
    const localKeys = indexLocalKeys(await listVersions(connection));
    const predecessors = selectPredecessors(listing, localKeys, run.rejectedKeys);
    const imageKeys = await findExpiredImageKeys(run, connection, listing, localKeys);
    await purgeExpiredTombstones(run, connection);
    return [...predecessors.map(({ key }) => key), ...imageKeys];
  });
  // A file whose removal fails is harmless, and a later run selects it again.
  await runTransfers(run, obsoleteKeys, (key) => run.cloudStore.remove(key));
}
