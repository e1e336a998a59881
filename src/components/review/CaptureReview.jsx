import { AppButton } from "@/components/button/AppButton";
import { TextButton } from "@/components/button/TextButton";
import { DiscardGuard } from "@/components/dialog/DiscardGuard";
import { useCandidateActions } from "@/hooks/capture/useCandidateActions";
import { useSaveSelected } from "@/hooks/capture/useSaveSelected";
import { useTranslation } from "@/hooks/useTranslation";
import { revealCandidate, useCaptureStore } from "@/stores/captureStore";
import { CandidateOverlay } from "./CandidateOverlay";
import { CandidatePanel } from "./CandidatePanel";
import { LeaveButton } from "./LeaveButton";
import { LimitSheet } from "./LimitSheet";
import { ReviewHelp } from "./ReviewHelp";
import { ReviewLayout } from "./ReviewLayout";

/** Review of a new photo: choose which of its magnets to save. */
export function CaptureReview() {
  const { t } = useTranslation();
  const { session, candidates, undoSteps, savedMagnetIds } = useCaptureStore();
  const { toggleCandidate } = useCandidateActions();
  const saving = useSaveSelected();
  const selectedCandidates = candidates.filter(({ isSelected }) => isSelected);
  const selectedCount = selectedCandidates.length;
  const savedCount = savedMagnetIds.length;

  function toggleAndReveal(candidate) {
    toggleCandidate(candidate);
    revealCandidate(candidate.id);
  }

  function renderFooter() {
    if (selectedCount === 0 && savedCount > 0) {
      const label = t("review.limit.continue", { count: savedCount });
      return <AppButton label={label} onPress={saving.editSavedMagnets} />;
    }
    if (candidates.length === 0) {
      return <LeaveButton variant="tonal" label={t("review.anotherPhoto")} />;
    }
    return (
      <AppButton
        label={t("review.saveSelected", { count: selectedCount })}
        disabled={selectedCount === 0}
        isLoading={saving.isSaving}
        onPress={saving.saveSelected}
      />
    );
  }

  return (
    <>
      <ReviewLayout
        title={t("review.title")}
        headerAction={
          <>
            {undoSteps.length > 0 && (
              <TextButton label={t("review.undo")} onPress={session.undoRemoval} />
            )}
            <ReviewHelp />
          </>
        }
        isSaving={saving.isSaving}
        renderOverlay={(frame) => (
          <CandidateOverlay candidates={candidates} frame={frame} onToggle={toggleAndReveal} />
        )}
        footer={renderFooter()}
      >
        <CandidatePanel />
      </ReviewLayout>
      <LimitSheet
        isVisible={saving.isLimitPromptVisible}
        savedCount={savedCount}
        unsavedCandidates={selectedCandidates}
        onUpgrade={saving.upgradeAndSave}
        onContinue={saving.editSavedMagnets}
        onClose={saving.hideLimitPrompt}
      />
      <DiscardGuard
        hasUnsavedWork={candidates.length > 0}
        title={t("review.discardTitle")}
        message={t("review.discardMessage", { count: candidates.length })}
      />
    </>
  );
}
