import chunk from "lodash/chunk";
import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import { MAX_RECORD_BYTES, RETENTION_MS } from "@/constants/sync";
import { decodeRecord } from "@/domain/sync/cloudContent";
import {
  createCascadeTombstone,
  indexLocalKeys,
  mergeRecord,
  selectDownloads,
  selectUnmatchedTombstones,
} from "@/domain/sync/merge";
import { dequeueChanges, enqueueChanges } from "@/repositories/outbox";
import { findRecords } from "@/repositories/records";
import { upsertCloudTombstones } from "@/repositories/tombstones";
import { listOrphanedPlacementIds, listVersions } from "@/repositories/versions";
import { downloadFile, runTransfers, trackProgress } from "./transfers";

const RECORDS_PER_TRANSACTION = 100;

/** Returns `{ entity, record }` for the first valid one of `files`, or null. */
async function downloadNewestVersion(run, files) {
  for (const file of files) {
    const record = await downloadFile(run, file, MAX_RECORD_BYTES, decodeRecord);
    if (record) {
      return { entity: file.entity, record };
    }
  }
  return null;
}

// The local rows are read again, because the user may have edited them during the download.
async function mergeDownloads({ connection, replaceRecords }, downloads) {
  for (const [entity, entityDownloads] of Object.entries(groupBy(downloads, "entity"))) {
    const ids = entityDownloads.map(({ record }) => record.id);
    const localRecords = keyBy(await findRecords(connection, entity, "id", ids), "id");
    const winners = entityDownloads
      .map(({ record }) => mergeRecord(entity, localRecords[record.id], record))
      .filter(Boolean);
    const losers = winners.map(({ id }) => localRecords[id]).filter(Boolean);
    const loserIds = losers.map(({ id }) => id);
    await replaceRecords(entity, winners, losers);
    await dequeueChanges(connection, entity, loserIds);
  }
}

async function pullBatch(run, batch, downloadVersion) {
  const downloads = [];
  try {
    return await runTransfers(run, batch, async (files) => {
      downloads.push(await downloadVersion(files));
    });
  } finally {
    // An interrupted batch is merged too, so that a resumed run does not download it again.
    await run.collection.commitChanges((unitOfWork) =>
      mergeDownloads(unitOfWork, downloads.filter(Boolean)),
    );
  }
}

async function deleteOrphanedPlacements({ connection, replaceRecords }) {
  const ids = await listOrphanedPlacementIds(connection);
  const placements = await findRecords(connection, "placement", "id", ids);
  await replaceRecords("placement", placements.map(createCascadeTombstone), placements);
  await enqueueChanges(connection, "placement", "delete", ids);
}

// A placement that is added again must be stamped after its tombstone, whatever the clocks say.
function saveRecentTombstones({ database, getTime }, tombstones) {
  const cutoffMs = getTime() - RETENTION_MS;
  const recentTombstones = tombstones.filter(({ updatedAt }) => Date.parse(updatedAt) >= cutoffMs);
  return database.runQuery((connection) => upsertCloudTombstones(connection, recentTombstones));
}

/** Merges the later versions in `listing`, apart from `skippedKeys`. Returns the failures. */
export async function pullRecords(run, listing, skippedKeys) {
  const localKeys = indexLocalKeys(await run.database.runQuery(listVersions));
  await saveRecentTombstones(run, selectUnmatchedTombstones(listing, localKeys));

  const candidates = selectDownloads(listing, localKeys, skippedKeys);
  const downloadVersion = trackProgress(run, "records", candidates.length, (files) =>
    downloadNewestVersion(run, files),
  );
  const failures = [];
  for (const batch of chunk(candidates, RECORDS_PER_TRANSACTION)) {
    failures.push(...(await pullBatch(run, batch, downloadVersion)));
  }

  // A download that failed could be the version that restores a placement's magnet or board.
  if (failures.length === 0) {
    await run.collection.commitChanges(deleteOrphanedPlacements);
  }
  return failures;
}
