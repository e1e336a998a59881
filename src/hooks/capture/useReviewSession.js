import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { connectCaptureStore, useCaptureStore } from "@/stores/captureStore";
import { hideSnackbarMessage, useSnackbarStore } from "@/stores/snackbarStore";

/** Runs a session while mounted: a re-crop of `magnetId`, or else a capture of the picked photo. */
export function useReviewSession(magnetId) {
  const { capture } = useServices();

  useEffect(() => {
    const session = magnetId
      ? capture.startRecrop(magnetId)
      : capture.startCapture(useCaptureStore.getState().pickedPhoto);
    const disconnectStore = connectCaptureStore(session);
    return () => {
      disconnectStore();
      session.closeSession();
      // The Undo of a removed candidate ends with the session.
      if (useSnackbarStore.getState().action) {
        hideSnackbarMessage();
      }
    };
  }, [capture, magnetId]);
}
