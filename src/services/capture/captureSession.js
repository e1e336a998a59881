import differenceBy from "lodash/differenceBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import pMap from "p-map";
import { MAX_CANDIDATE_COUNT } from "@/constants/vision";
import { AppError } from "@/domain/AppError";
import { createReviewSession, createSessionCandidate } from "./reviewSession";

/** Detects the magnets in a picked photo. The session takes over the photo's `release`. */
export function startCaptureSession(dependencies, { photo, release }) {
  const { imageProcessor, magnets } = dependencies;
  const session = createReviewSession(dependencies, { addCrop, releasePhoto: release });
  const { getState, setState, updateCandidates } = session.sessionState;
  let lastCandidateId = 0;

  function createNextCandidate(crop) {
    lastCandidateId += 1;
    return createSessionCandidate(lastCandidateId, crop);
  }

  function insertCandidate(candidate) {
    setState({ candidates: sortBy([...getState().candidates, candidate], "id") });
    session.cutoutQueue.scheduleCutout(candidate.id);
  }

  function addCrop(crop) {
    if (getState().candidates.length >= MAX_CANDIDATE_COUNT) {
      throw new AppError("candidateLimit", `A photo has at most ${MAX_CANDIDATE_COUNT} candidates`);
    }
    insertCandidate(createNextCandidate(crop));
  }

  function removeCandidate(candidateId) {
    const { candidates, removedCandidates } = getState();
    const [matches, others] = partition(candidates, { id: candidateId });
    setState({ candidates: others, removedCandidates: [...removedCandidates, ...matches] });
  }

  function undoRemoval() {
    const { removedCandidates } = getState();
    setState({ removedCandidates: removedCandidates.slice(0, -1) });
    removedCandidates.slice(-1).forEach(insertCandidate);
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
    removeCandidate,
    undoRemoval,
    setSelected,
    /** Saved candidates leave the session. Those past the free limit stay selected. */
    saveSelected: (name) => session.cutoutQueue.enqueueTask(saveSelected, name),
  };
}
