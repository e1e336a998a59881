import { AppError } from "@/domain/AppError";
import { FREE_LIMITS, getFreeSlotCount } from "@/domain/freeLimits";
import { countLiveRecords } from "@/repositories/records";

/** Returns the number of free slots for `entity`, or throws its limit error when none is left. */
export async function requireFreeSlots(connection, entity, { collectorUnlocked }) {
  const recordCount = await countLiveRecords(connection, entity);
  const freeSlotCount = getFreeSlotCount(entity, recordCount, collectorUnlocked);
  if (freeSlotCount === 0) {
    throw new AppError(
      `${entity}Limit`,
      `The free tier allows ${FREE_LIMITS[entity]} ${entity} records, found ${recordCount}`,
    );
  }
  return freeSlotCount;
}
