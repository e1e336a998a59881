import noop from "lodash/noop";
import { summarizeOutbox } from "@/repositories/outbox";
import { createEmitter } from "@/utils/emitter";

/**
 * The outcome of the latest run, with `isRunning` and `pendingCount`. Its `state` is "ready", "off",
 * "offline", "noAccount", "mergeRequired", "accountChanged" or "error".
 */
export function createStatusTracker({ database }) {
  const emitter = createEmitter();
  const fields = { outcome: { state: "ready" }, isRunning: false, pendingCount: 0 };

  function getStatus() {
    const { outcome, ...activity } = fields;
    return { ...outcome, ...activity };
  }

  function updateStatus(changes) {
    Object.assign(fields, changes);
    emitter.emit(getStatus());
  }

  /** Never rejects: after a failed query the previous count stays until the next refresh. */
  function refreshPendingCount() {
    return database
      .runQuery(summarizeOutbox)
      .then(({ pendingCount }) => updateStatus({ pendingCount }), noop);
  }

  return { getStatus, updateStatus, refreshPendingCount, subscribe: emitter.subscribe };
}
