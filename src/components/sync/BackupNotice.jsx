import { SectionCard } from "@/components/common/SectionCard";
import { selectIsBlocked, useSyncStore } from "@/stores/syncStore";
import { SyncPrompt } from "./SyncPrompt";

/** Tells the user why the collection has no backup, until they fix that or turn sync off. */
export function BackupNotice() {
  const isBlocked = useSyncStore(selectIsBlocked);

  return isBlocked ? (
    <SectionCard>
      <SyncPrompt />
    </SectionCard>
  ) : null;
}
