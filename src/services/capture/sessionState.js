import { createEmitter } from "@/utils/emitter";

/**
 * A candidate is the ImageProcessor's, plus `id` (from 1), `isSelected`, `initialCrop`, `cutout`
 * (`{ cutoutPath, aspectRatio }`, null until rendered) and `renderError`.
 */
export const INITIAL_SESSION_STATE = {
  /** "loading", "ready" or "failed". */
  status: "loading",
  error: null,
  photo: null,
  candidates: [],
  /** Oldest first. Each step lists the candidates that one action removed or replaced. */
  undoSteps: [],
  isTruncated: false,
  savedMagnetIds: [],
  /** In a re-crop, the crop that the magnet has now. */
  storedCrop: null,
};

export function createSessionState() {
  const emitter = createEmitter();
  let state = INITIAL_SESSION_STATE;

  function setState(changes) {
    state = { ...state, ...changes };
    emitter.emit(state);
  }

  function updateCandidates(isMatch, changes) {
    const updateCandidate = (candidate) =>
      isMatch(candidate) ? { ...candidate, ...changes } : candidate;
    setState({ candidates: state.candidates.map(updateCandidate) });
  }

  return {
    getState: () => state,
    setState,
    subscribe: emitter.subscribe,
    findCandidate: (candidateId) => state.candidates.find(({ id }) => id === candidateId),
    updateCandidates,
  };
}
