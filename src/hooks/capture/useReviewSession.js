import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { connectCaptureStore, useCaptureStore } from "@/stores/captureStore";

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
    };
  }, [capture, magnetId]);
}
