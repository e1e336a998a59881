import { MAX_BACKOFF_MS, MIN_BACKOFF_MS } from "@/constants/sync";

/** Returns the delay after `attemptCount` failed attempts. It doubles with each, up to a limit. */
export function getBackoffMs(attemptCount) {
  return Math.min(MIN_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
}

/** True if an outbox entry may be attempted. A clock that was set back ends the delay. */
export function isEntryDue({ attempts, lastAttemptMs }, nowMs) {
  const elapsedMs = nowMs - lastAttemptMs;
  return attempts === 0 || elapsedMs < 0 || elapsedMs >= getBackoffMs(attempts);
}
