import differenceBy from "lodash/differenceBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import unionBy from "lodash/unionBy";
import pMap from "p-map";
import { MAX_CANDIDATE_COUNT } from "@/constants/vision";
import { AppError } from "@/domain/AppError";
import { isSameMagnet } from "@/domain/capture/isSameMagnet";
import { createReviewSession, createSessionCandidate } from "./reviewSession";

/** Detects the magnets in a picked photo. Closing the session calls `releaseAssets`. */
export function startCaptureSession(dependencies, { photo, releaseAssets }) {
  const { imageProcessor, magnets } = dependencies;
  const session = createReviewSession(dependencies, { addCrop, releasePhotoAsset: releaseAssets });
  const { getState, setState, updateCandidates } = session.sessionState;
  let lastCandidateId = 0;

  function createNextCandidate(crop) {
    lastCandidateId += 1;
    return createSessionCandidate(lastCandidateId, crop);
  }

  /** Each of `newCandidates` replaces any candidate with the same id. */
  function insertCandidates(newCandidates) {
    setState({ candidates: sortBy(unionBy(newCandidates, getState().candidates, "id"), "id") });
    newCandidates.forEach(({ id }) => session.cutoutQueue.scheduleCutout(id));
  }

  /** Removes the matching candidates in one undo step, and returns them. */
  function removeCandidates(isMatch) {
    const { candidates, undoSteps } = getState();
    const [matches, others] = partition(candidates, isMatch);
    if (matches.length > 0) {
      setState({ candidates: others, undoSteps: [...undoSteps, matches] });
    }
    return matches;
  }

  /** An area marked over existing candidates corrects them, so it replaces them. */
  function addCrop(crop) {
    const [replacedCandidate] = removeCandidates((candidate) => isSameMagnet(candidate, crop));
    if (!replacedCandidate && getState().candidates.length >= MAX_CANDIDATE_COUNT) {
      throw new AppError("candidateLimit", `A photo has at most ${MAX_CANDIDATE_COUNT} candidates`);
    }
    const candidate = replacedCandidate
      ? createSessionCandidate(replacedCandidate.id, crop)
      : createNextCandidate(crop);
    insertCandidates([candidate]);
    return candidate.id;
  }

  function undoRemoval() {
    const { undoSteps } = getState();
    setState({ undoSteps: undoSteps.slice(0, -1) });
    insertCandidates(undoSteps.at(-1) ?? []);
  }

  function setSelected(candidateIds, isSelected) {
    updateCandidates(({ id }) => candidateIds.includes(id), { isSelected });
  }

  async function saveSelected(name) {
    const selectedCandidates = getState().candidates.filter(({ isSelected }) => isSelected);
    const images = await pMap(selectedCandidates, session.getMagnetImage, { concurrency: 1 });
    const savedMagnets = await magnets.createMagnets(images.map((image) => ({ ...image, name })));
    const savedCandidates = selectedCandidates.slice(0, savedMagnets.length);
    setState({
      candidates: differenceBy(getState().candidates, savedCandidates, "id"),
      savedMagnetIds: [...getState().savedMagnetIds, ...savedMagnets.map(({ id }) => id)],
    });
    return { unsavedCount: selectedCandidates.length - savedMagnets.length };
  }

  setState({ photo });
  session.loadCandidates(async (signal) => {
    const { candidates, isTruncated } = await imageProcessor.detectCandidates(photo, { signal });
    return { candidates: candidates.map(createNextCandidate), isTruncated };
  });

  return {
    ...session.actions,
    removeCandidate: (candidateId) => removeCandidates(({ id }) => id === candidateId),
    undoRemoval,
    setSelected,
    /** Saved candidates leave the session. Those past the free limit stay selected. */
    saveSelected: (name) => session.cutoutQueue.enqueueTask(saveSelected, name),
  };
}
