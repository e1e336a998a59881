export const DAY_MS = 24 * 60 * 60 * 1000;

/** How long a local tombstone, or a cloud image that no record references, is kept. */
export const RETENTION_MS = 30 * DAY_MS;

export const CHANGE_DEBOUNCE_MS = 2000;
export const MIN_BACKOFF_MS = 5000;
export const MAX_BACKOFF_MS = 15 * 60 * 1000;

export const TRANSFER_CONCURRENCY = 4;
export const MAX_RECORD_BYTES = 256 * 1024;
export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
