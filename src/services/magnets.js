import { v4 as createUuid } from "uuid";
import { AppError } from "@/domain/AppError";
import { isFutureDate } from "@/domain/dates";
import { magnetDetailsSchema, magnetImageSchema, parseInput } from "@/domain/schemas";
import { findLiveRecords } from "@/repositories/records";
import { requireFreeSlots } from "./requireFreeSlots";

function applyDetails(magnet, changes, nowMs) {
  const details = parseInput(magnetDetailsSchema, { ...magnet, ...changes });
  // An unchanged date stays valid after the phone moves to an earlier time zone.
  const isNewDate = details.purchaseDate !== null && details.purchaseDate !== magnet.purchaseDate;
  if (isNewDate && isFutureDate(details.purchaseDate, nowMs)) {
    throw new AppError("dateInFuture", `purchaseDate ${details.purchaseDate} is after today`);
  }
  return { ...magnet, ...details };
}

function buildMagnet(draft, batchIndex, nowMs) {
  const magnet = {
    ...parseInput(magnetImageSchema, draft),
    id: createUuid(),
    // Sorting newest first then lists a batch in the order of its drafts.
    createdAt: new Date(nowMs - batchIndex).toISOString(),
  };
  return applyDetails(magnet, draft, nowMs);
}

export function createMagnetService({ collection, derivatives, settings }) {
  /**
   * Saves as many of `drafts` as the free tier allows, in order, and returns the saved magnets.
   * A draft holds a magnet's details and image fields; its image files are already written.
   */
  async function createMagnets(drafts) {
    await derivatives.ensureDerivatives(drafts.map((draft) => draft.cutoutPath));
    return collection.commitChanges(async (unitOfWork) => {
      const { connection, nowMs } = unitOfWork;
      const freeSlotCount = await requireFreeSlots(connection, "magnet", settings.getSettings());
      const magnets = drafts
        .slice(0, freeSlotCount)
        .map((draft, index) => buildMagnet(draft, index, nowMs));
      return unitOfWork.saveRecords("magnet", magnets);
    });
  }

  /** Returns the whole record, crop included. */
  function getMagnet(magnetId) {
    return collection.commitChanges((unitOfWork) => unitOfWork.getLiveRecord("magnet", magnetId));
  }

  /** Applies the same detail `changes` to each magnet. */
  function updateMagnets(magnetIds, changes) {
    return collection.commitChanges(async ({ connection, nowMs, saveRecords }) => {
      const magnets = await findLiveRecords(connection, "magnet", "id", magnetIds);
      if (magnets.length === 0) {
        throw new AppError("magnetNotFound", `No live magnet has an id in [${magnetIds}]`);
      }
      const editedMagnets = magnets.map((magnet) => applyDetails(magnet, changes, nowMs));
      return saveRecords("magnet", editedMagnets);
    });
  }

  /** Replaces `cutoutPath`, `cropQuad`, `cropOptions` and `aspectRatio`; all else stays. */
  async function replaceCutout(magnetId, image) {
    await derivatives.ensureDerivatives([image.cutoutPath]);
    await collection.commitChanges(async (unitOfWork) => {
      const magnet = await unitOfWork.getLiveRecord("magnet", magnetId);
      const imageFields = parseInput(magnetImageSchema, { ...magnet, ...image });
      await unitOfWork.saveRecords("magnet", [{ ...magnet, ...imageFields }]);
    });
  }

  function deleteMagnets(magnetIds) {
    return collection.commitChanges(async ({ connection, deleteRecords }) => {
      const placements = await findLiveRecords(connection, "placement", "magnetId", magnetIds);
      await deleteRecords("placement", placements);
      await deleteRecords("magnet", await findLiveRecords(connection, "magnet", "id", magnetIds));
    });
  }

  return { createMagnets, getMagnet, updateMagnets, replaceCutout, deleteMagnets };
}
