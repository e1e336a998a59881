import { listHitMasks } from "@/repositories/hitMasks";
import { listLiveRecords } from "@/repositories/records";
import { createEmitter } from "@/utils/emitter";
import { createUnitOfWork } from "./unitOfWork";

/** The one path that every write to the collection takes. */
export function createCollectionService({ database, assets, deviceId, getTime }) {
  const emitter = createEmitter();

  /** Runs `operation(unitOfWork)` in a transaction, then reports its changes to the subscribers. */
  async function commitChanges(operation) {
    const { result, unitOfWork } = await database.runTransaction(async (connection) => {
      const unitOfWork = createUnitOfWork({ connection, deviceId, nowMs: getTime() });
      return { result: await operation(unitOfWork), unitOfWork };
    });
    emitter.emit(unitOfWork.changes);
    await assets.removeUnreferenced([...unitOfWork.replacedAssetNames]);
    return result;
  }

  /** Returns every live record, in the shape that subscribers receive changes in. */
  function loadCollection() {
    return database.runQuery(async (connection) => ({
      magnet: await listLiveRecords(connection, "magnet"),
      board: await listLiveRecords(connection, "board"),
      placement: await listLiveRecords(connection, "placement"),
      hitMask: await listHitMasks(connection),
    }));
  }

  return { commitChanges, loadCollection, subscribe: emitter.subscribe };
}
