import { FREE_BOARD_LIMIT, FREE_MAGNET_LIMIT } from "@/constants/limits";

export const FREE_LIMITS = { magnet: FREE_MAGNET_LIMIT, board: FREE_BOARD_LIMIT };

/** Returns how many more records of `entity` may be created: Infinity for a Collector. */
export function getFreeSlotCount(entity, recordCount, collectorUnlocked) {
  return collectorUnlocked ? Infinity : Math.max(0, FREE_LIMITS[entity] - recordCount);
}
