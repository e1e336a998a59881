import assert from "node:assert/strict";
import difference from "lodash/difference";
import isEqual from "lodash/isEqual";
import isMatch from "lodash/isMatch";
import { getAssetNames } from "@/domain/assetNames";
import { createListing } from "@/domain/sync/cloudListing";
import { createTestImage } from "../../factories";
import { readCollection } from "../inspection";

function assertLastWriteWon(collection, [winner]) {
  const row = collection[winner.tableName].find(({ id }) => id === winner.id);
  const label = `${winner.tableName} ${winner.id}`;
  if (winner.deleted) {
    assert(!row || winner.isErased, `${label} was resurrected`);
    return;
  }
  assert(row, `${label} was lost`);
  const { deleted, cropQuad, cropOptions, ...plainColumns } = row;
  assert(isMatch(winner, plainColumns), `${label} is not its last version`);
}

// An image may be gone only if a user removed it while the winner's device had not received it.
function mayLackImage([winner, ...losers], assetName) {
  const wasRemovedByUser = losers.some((version) => !getAssetNames(version).includes(assetName));
  return wasRemovedByUser && winner.absentImageNames.includes(assetName);
}

async function assertImagesPresent({ adapters: { assetStore } }, history) {
  const [winner] = history;
  for (const assetName of getAssetNames(winner)) {
    if (await assetStore.hasFile(assetName)) {
      const bytes = await assetStore.readBytes(assetName);
      assert(isEqual(bytes, createTestImage(assetName)), `${assetName} is corrupt`);
    } else {
      const isReproducible =
        assetName === winner.cutoutPath && (await assetStore.hasFile(winner.originalPath));
      assert(mayLackImage(history, assetName) && !isReproducible, `${assetName} was lost`);
    }
  }
}

function assertNoOrphans({ magnets, boards }, histories) {
  const liveIds = new Set([...magnets, ...boards].map(({ id }) => id));
  const placements = histories
    .map(([winner]) => winner)
    .filter(({ tableName, deleted }) => tableName === "placements" && !deleted);
  for (const { id, magnetId, boardId } of placements) {
    assert(liveIds.has(magnetId) && liveIds.has(boardId), `Placement ${id} is an orphan`);
  }
}

/** Counts the edits, and the two outcomes that the invariants permit as exceptions. */
async function countOutcomes({ adapters }, collection, histories) {
  const rows = Object.values(collection).flat();
  const liveIds = new Set(rows.map(({ id }) => id));
  const fileNames = await adapters.assetStore.listNames();
  return {
    versionCount: histories.flat().length,
    erasedDeletionCount: histories.filter(([{ id, deleted }]) => deleted && liveIds.has(id)).length,
    removedImageCount: difference(rows.flatMap(getAssetNames), fileNames).length,
  };
}

/** Throws unless `devices` agree with each other and with `versionLog`. Returns `countOutcomes`. */
export async function assertConverged(devices, cloud, versionLog) {
  const collection = await readCollection(devices[0]);
  const histories = versionLog.listHistories();
  histories.forEach((history) => assertLastWriteWon(collection, history));
  assertNoOrphans(collection, histories);

  for (const [index, device] of devices.entries()) {
    assert(isEqual(await readCollection(device), collection), `Device ${index} diverged`);
    assert.equal(device.sync.getStatus().pendingCount, 0, `Device ${index} has pending changes`);
    for (const history of histories) {
      await assertImagesPresent(device, history);
    }
  }
  for (const [qualifiedId, files] of createListing(await cloud.list()).recordFiles) {
    assert.equal(files.length, 1, `The cloud has ${files.length} files for ${qualifiedId}`);
  }
  return countOutcomes(devices[0], collection, histories);
}
