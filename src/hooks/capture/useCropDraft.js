import { useNavigation } from "@react-navigation/native";
import isEqual from "lodash/isEqual";
import { useMemo, useState } from "react";
import { findQuadError, getCropDraft } from "@/domain/capture/crop";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCaptureStore } from "@/stores/captureStore";
import { useCropPreview } from "./useCropPreview";

function openCandidate(candidateId) {
  const { session, photo, candidates, storedCrop } = useCaptureStore.getState();
  return {
    session,
    photo,
    isRecrop: storedCrop !== null,
    candidate: candidates.find(({ id }) => id === candidateId),
    cropEditor: session.openCropEditor(candidateId),
  };
}

function createDraftSetters(setDraft) {
  const createSetter = (key) => (value) => setDraft((draft) => ({ ...draft, [key]: value }));
  return {
    setCropQuad: createSetter("cropQuad"),
    setMaskMode: createSetter("maskMode"),
    setStraightenDegrees: createSetter("straightenDegrees"),
    addQuarterTurns: (turnCount) =>
      setDraft((draft) => ({ ...draft, quarterTurns: (draft.quarterTurns + turnCount + 4) % 4 })),
  };
}

/** The edits to one candidate. They reach the session only through `applyDraft`. */
export function useCropDraft(candidateId) {
  const navigation = useNavigation();
  const [{ session, photo, isRecrop, candidate, cropEditor }] = useState(() =>
    openCandidate(candidateId),
  );
  const [draft, setDraft] = useState(() => getCropDraft(candidate));
  const initialDraft = getCropDraft(candidate.initialCrop);
  const hasChanges = !isEqual(draft, getCropDraft(candidate));
  const quadError = findQuadError(draft.cropQuad, photo);
  const preview = useCropPreview(cropEditor, quadError ? null : draft);
  const returnToReview = () => navigation.popTo("Review", undefined, { merge: true });

  const setters = useMemo(() => createDraftSetters(setDraft), []);

  const [applyDraft, isApplying] = useAsyncAction(async () => {
    const crop = hasChanges && (await cropEditor.buildCrop(draft));
    if (!navigation.isFocused()) {
      return;
    }
    if (crop) {
      session.replaceCrop(candidateId, crop);
    }
    returnToReview();
  });

  function removeAndReturn() {
    session.removeCandidate(candidateId);
    returnToReview();
  }

  return {
    photo,
    draft,
    preview,
    quadError,
    hasChanges,
    canReset: !isEqual(draft, initialDraft),
    isApplying,
    ...setters,
    resetDraft: () => setDraft(initialDraft),
    applyDraft,
    removeCandidate: isRecrop ? null : removeAndReturn,
  };
}
