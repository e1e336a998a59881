import noop from "lodash/noop";
import uniq from "lodash/uniq";
import pLimit from "p-limit";
import pMap from "p-map";
import { getShadowName, getThumbnailName } from "@/domain/assetNames";
import { findCutoutsWithoutHitMask } from "@/repositories/hitMasks";

/** Thumbnails, shadows and hit masks. A stored hit mask means that all three are ready. */
export function createDerivativeService({ database, collection, assetStore, imageProcessor }) {
  const enqueueTask = pLimit(1);

  async function generateDerivatives(cutoutPath) {
    const { hitMask } = await imageProcessor.renderDerivatives(cutoutPath);
    await collection.commitChanges(({ saveHitMasks }) => saveHitMasks([{ cutoutPath, hitMask }]));
  }

  async function ensureDerivatives(cutoutPaths) {
    const pendingPaths = await database.runQuery((connection) =>
      findCutoutsWithoutHitMask(connection, cutoutPaths),
    );
    await pMap(pendingPaths, generateDerivatives, { concurrency: 1 });
  }

  async function findIncompleteCutouts() {
    const records = await collection.loadCollection();
    const fileNames = new Set(await assetStore.listNames());
    const maskedPaths = new Set(records.hitMask.map(({ cutoutPath }) => cutoutPath));
    const isComplete = (cutoutPath) =>
      maskedPaths.has(cutoutPath) &&
      fileNames.has(getThumbnailName(cutoutPath)) &&
      fileNames.has(getShadowName(cutoutPath));
    return uniq(records.magnet.map(({ cutoutPath }) => cutoutPath)).filter(
      (cutoutPath) => fileNames.has(cutoutPath) && !isComplete(cutoutPath),
    );
  }

  async function generateMissing() {
    for (const cutoutPath of await findIncompleteCutouts()) {
      // A cutout that fails keeps its placeholder until the next call and must not block the rest.
      await generateDerivatives(cutoutPath).catch(noop);
    }
  }

  return {
    generateDerivatives,
    ensureDerivatives,
    generateMissing: () => enqueueTask(generateMissing),
  };
}
