import { AppError } from "@/domain/AppError";

const TIME_SLICE_MS = 12;

/**
 * The pipeline shares the JavaScript thread with the UI. Returns `checkpoint(signal)`, which
 * yields through `scheduleTask` once a time slice is used up, and rejects if `signal` is aborted.
 */
export function createCheckpoint(scheduleTask) {
  let sliceStartTime = performance.now();

  return async (signal) => {
    if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
      await new Promise((resolve) => scheduleTask(resolve));
      sliceStartTime = performance.now();
    }
    if (signal?.aborted) {
      throw new AppError("cancelled", "Image processing was cancelled by its signal");
    }
  };
}
