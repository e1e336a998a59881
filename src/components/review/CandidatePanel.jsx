import { TextButton } from "@/components/button/TextButton";
import { MAX_CANDIDATE_COUNT } from "@/constants/vision";
import { useFreeSlots } from "@/hooks/useFreeSlots";
import { useTranslation } from "@/hooks/useTranslation";
import { useCaptureStore } from "@/stores/captureStore";
import { CandidateStrip, CandidateStripSkeleton } from "./CandidateStrip";
import { PanelHeading } from "./PanelHeading";
import { PanelNotice } from "./PanelNotice";

/** What a capture has found so far, with the free tier's remaining slots. */
export function CandidatePanel() {
  const { t, translateError } = useTranslation();
  const { session, status, candidates, isTruncated, savedMagnetIds, revealedIndex } =
    useCaptureStore();
  const { freeSlotCount } = useFreeSlots("magnet");

  if (status === "loading") {
    return (
      <>
        <PanelHeading title={t("review.detecting")} message={t("review.detectingMessage")} />
        <CandidateStripSkeleton />
      </>
    );
  }

  const candidateIds = candidates.map(({ id }) => id);
  const selectedCount = candidates.filter(({ isSelected }) => isSelected).length;
  const areAllSelected = selectedCount === candidates.length;
  const renderError = candidates.find((candidate) => candidate.renderError)?.renderError;
  const slotMessage =
    freeSlotCount === 0 ? t("review.noFreeSlots") : t("review.freeSlots", { count: freeSlotCount });
  const titleKey = savedMagnetIds.length > 0 ? "review.unsaved" : "review.found";

  return (
    <>
      <PanelHeading
        title={t(titleKey, { count: candidates.length })}
        message={freeSlotCount === Infinity ? t("review.hint") : slotMessage}
        isWarning={selectedCount > freeSlotCount}
        action={
          candidates.length > 1 && (
            <TextButton
              label={t(areAllSelected ? "review.selectNone" : "review.selectAll")}
              onPress={() => session.setSelected(candidateIds, !areAllSelected)}
            />
          )
        }
      />
      {isTruncated && (
        <PanelNotice message={t("review.truncated", { limit: MAX_CANDIDATE_COUNT })} />
      )}
      {renderError && <PanelNotice tone="error" message={translateError(renderError)} />}
      <CandidateStrip candidates={candidates} revealedIndex={revealedIndex} />
    </>
  );
}
