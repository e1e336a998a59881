import { create } from "zustand";
import { INITIAL_SESSION_STATE } from "@/services/capture/sessionState";

/**
 * The open capture or re-crop `session` and a copy of its state. `pickedPhoto` waits here for
 * Review to open, because route parameters cannot hold its `releaseAssets` function.
 */
export const useCaptureStore = create(() => ({
  ...INITIAL_SESSION_STATE,
  session: null,
  pickedPhoto: null,
  revealedIndex: 0,
}));

export function setPickedPhoto(pickedPhoto) {
  useCaptureStore.setState({ pickedPhoto, photo: pickedPhoto.photo });
}

/** Scrolls Review's cards to the candidate with `candidateId`. */
export function revealCandidate(candidateId) {
  useCaptureStore.setState(({ candidates }) => ({
    revealedIndex: candidates.findIndex(({ id }) => id === candidateId),
  }));
}

/** Keeps the store current with `session` until the returned function is called. */
export function connectCaptureStore(session) {
  useCaptureStore.setState({ ...session.getState(), session, revealedIndex: 0 });
  const unsubscribe = session.subscribe((state) => useCaptureStore.setState(state));
  return function disconnectStore() {
    unsubscribe();
    useCaptureStore.setState({ ...INITIAL_SESSION_STATE, session: null });
  };
}
