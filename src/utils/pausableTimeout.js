import { createEmitter } from "./emitter";

/** A timeout that cannot expire while paused, and starts again from zero when resumed. */
export function createPausableTimeout(timeoutMs) {
  const emitter = createEmitter();
  let isPaused = false;

  return {
    setPaused(nextIsPaused) {
      isPaused = nextIsPaused;
      emitter.emit();
    },

    /** Settles as `promise` does, or rejects at the timeout. `promise` keeps running. */
    applyTimeout(promise) {
      let timer;
      let unsubscribe;
      const expiry = new Promise((_, reject) => {
        function restartTimer() {
          clearTimeout(timer);
          if (!isPaused) {
            timer = setTimeout(reject, timeoutMs, new Error(`No result within ${timeoutMs} ms`));
          }
        }
        unsubscribe = emitter.subscribe(restartTimer);
        restartTimer();
      });
      return Promise.race([promise, expiry]).finally(() => {
        clearTimeout(timer);
        unsubscribe();
      });
    },
  };
}
