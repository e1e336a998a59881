import { getFreeSlotCount } from "@/domain/freeLimits";
import { useCollectionStore } from "@/stores/collectionStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { useUpgradePrompt } from "./useUpgradePrompt";

/** The free tier's state for `entity`, which is "magnet" or "board". */
export function useFreeSlots(entity) {
  const promptUpgrade = useUpgradePrompt();
  const collectorUnlocked = useSettingsStore((settings) => settings.collectorUnlocked);
  const recordCount = useCollectionStore(
    ({ magnets, boards }) => (entity === "magnet" ? magnets : boards).size,
  );
  const freeSlotCount = getFreeSlotCount(entity, recordCount, collectorUnlocked);

  /** Resolves with whether a record may be created, after offering Upgrade at the limit. */
  async function ensureFreeSlot() {
    return freeSlotCount > 0 || promptUpgrade(`${entity}Limit`);
  }

  return { recordCount, freeSlotCount, ensureFreeSlot };
}
