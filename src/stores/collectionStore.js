import { create } from "zustand";

/**
 * The live records by id, and the hit masks by `cutoutPath`. Only services change them. A placement
 * can name a magnet or board that is absent, because sync delivers records in any order.
 */
export const useCollectionStore = create(() => ({
  magnets: new Map(),
  boards: new Map(),
  placements: new Map(),
  hitMasks: new Map(),
}));

// An unchanged map keeps its identity, so that its subscribers do not render.
function mergeRecords(recordsById, records) {
  if (records.length === 0) {
    return recordsById;
  }
  const mergedRecords = new Map(recordsById);
  for (const record of records) {
    if (record.deleted) {
      mergedRecords.delete(record.id);
    } else {
      mergedRecords.set(record.id, record);
    }
  }
  return mergedRecords;
}

function mergeHitMasks(hitMasksByPath, rows) {
  if (rows.length === 0) {
    return hitMasksByPath;
  }
  const mergedHitMasks = new Map(hitMasksByPath);
  rows.forEach(({ cutoutPath, hitMask }) => mergedHitMasks.set(cutoutPath, hitMask));
  return mergedHitMasks;
}

function applyChanges(state, changes) {
  return {
    magnets: mergeRecords(state.magnets, changes.magnet),
    boards: mergeRecords(state.boards, changes.board),
    placements: mergeRecords(state.placements, changes.placement),
    hitMasks: mergeHitMasks(state.hitMasks, changes.hitMask),
  };
}

/** Fills the store from the collection service and keeps it current. */
export async function connectCollectionStore(collection) {
  const records = await collection.loadCollection();
  useCollectionStore.setState(applyChanges(useCollectionStore.getInitialState(), records));
  collection.subscribe((changes) =>
    useCollectionStore.setState((state) => applyChanges(state, changes)),
  );
}
