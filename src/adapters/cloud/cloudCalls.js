import pTimeout from "p-timeout";
import { AppError } from "@/domain/AppError";

export const CLOUD_TIMEOUT_MS = 30_000;
const SLOWEST_TRANSFER_BYTES_PER_MS = 20;
const KEY_PATTERN = /^[\w-][\w.-]*$/;

/** A key becomes a path component and a query literal, so only a plain file name is accepted. */
export function assertValidKey(key) {
  if (!KEY_PATTERN.test(key)) {
    throw new AppError("cloudRefused", `key must be a plain file name, received ${key}`);
  }
}

/** Returns the time to allow, on top of the timeout of a call, for moving `byteCount` bytes. */
export function getTransferTimeMs(byteCount = 0) {
  return byteCount / SLOWEST_TRANSFER_BYTES_PER_MS;
}

export function applyCloudTimeout(promise, timeoutMs) {
  return pTimeout(promise, {
    milliseconds: timeoutMs,
    message: new AppError("cloudTimeout", `No response from the cloud within ${timeoutMs} ms`),
  });
}

/** Resolves to null if `promise` rejects with `errorCode`. */
export async function ignoreErrorCode(errorCode, promise) {
  try {
    return await promise;
  } catch (error) {
    if (error.code === errorCode) {
      return null;
    }
    throw error;
  }
}

/** Rethrows a native module's rejection as the AppError that `appErrorCodes` maps its code to. */
export async function mapNativeError(promise, appErrorCodes) {
  try {
    return await promise;
  } catch (error) {
    const message = `${error.code}: ${error.message}`;
    throw new AppError(appErrorCodes[error.code] ?? "cloudRefused", message, { cause: error });
  }
}

export function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
