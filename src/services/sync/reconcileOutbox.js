import difference from "lodash/difference";
import groupBy from "lodash/groupBy";
import partition from "lodash/partition";
import reject from "lodash/reject";
import { getCloudState } from "@/domain/sync/merge";
import { listAssetReferences } from "@/repositories/assetReferences";
import { dequeueChanges, enqueueChanges, listOutbox } from "@/repositories/outbox";
import { listVersions, setSyncState } from "@/repositories/versions";

const getIds = (versions) => versions.map(({ id }) => id);

async function markSynced(connection, versions) {
  await setSyncState(connection, versions, "synced");
  for (const [entity, entityVersions] of Object.entries(groupBy(versions, "entity"))) {
    await dequeueChanges(connection, entity, getIds(entityVersions));
  }
}

async function markPending(connection, versions) {
  await setSyncState(connection, versions, "pending");
  for (const [entity, entityVersions] of Object.entries(groupBy(versions, "entity"))) {
    const [tombstones, liveVersions] = partition(entityVersions, "deleted");
    await enqueueChanges(connection, entity, "delete", getIds(tombstones));
    await enqueueChanges(connection, entity, "upsert", getIds(liveVersions));
  }
}

async function reconcileRecords({ rejectedKeys }, connection, listing) {
  const {
    uploaded = [],
    queued = [],
    absent = [],
  } = groupBy(await listVersions(connection), (version) =>
    getCloudState(listing, version, rejectedKeys),
  );
  const isSynced = ({ syncState }) => syncState === "synced";
  await markSynced(connection, reject(uploaded, isSynced));
  await markPending(connection, [...queued, ...absent].filter(isSynced));
}

async function reconcileImages({ assetStore }, connection, listing) {
  const fileNames = new Set(await assetStore.listNames());
  const requiredNames = (await listAssetReferences(connection))
    .map(({ assetName }) => assetName)
    .filter((name) => fileNames.has(name) && !listing.imageFiles.get(name)?.isUploaded);
  const queuedNames = (await listOutbox(connection))
    .filter(({ entity }) => entity === "asset")
    .map(({ entityId }) => entityId);
  await dequeueChanges(connection, "asset", difference(queuedNames, requiredNames));
  await enqueueChanges(connection, "asset", "upsert", difference(requiredNames, queuedNames));
}

/**
 * Dequeues what `listing` shows as uploaded and enqueues what it lacks. It compares the current
 * version of each record, so an edit made during an upload stays queued.
 */
export function reconcileOutbox(run, listing) {
  return run.database.runTransaction(async (connection) => {
    await reconcileRecords(run, connection, listing);
    await reconcileImages(run, connection, listing);
  });
}
