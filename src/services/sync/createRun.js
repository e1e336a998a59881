import pTimeout from "p-timeout";
import { listRejectedKeys } from "@/repositories/cloudFiles";

// A write is always awaited, so that none is in flight when the next run lists the cloud.
function makeReadsAbortable(cloudStore, signal) {
  const rejectOnAbort = (promise) => pTimeout(promise, { milliseconds: Infinity, signal });
  return {
    ...cloudStore,
    getAccount: () => rejectOnAbort(cloudStore.getAccount()),
    requestAccess: () => rejectOnAbort(cloudStore.requestAccess()),
    list: () => rejectOnAbort(cloudStore.list()),
    get: (key) => rejectOnAbort(cloudStore.get(key)),
  };
}

/**
 * Returns what the steps of one sync or import share: the service's `dependencies`, the `options`
 * `{ signal, ignoresBackoff?, onProgress? }`, and the keys of the files that failed validation.
 */
export async function createRun(dependencies, options) {
  return {
    ...dependencies,
    ...options,
    cloudStore: makeReadsAbortable(dependencies.cloudStore, options.signal),
    rejectedKeys: new Set(await dependencies.database.runQuery(listRejectedKeys)),
  };
}
