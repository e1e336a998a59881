import once from "lodash/once";
import { AppError } from "@/domain/AppError";

export const FAKE_ACCOUNT_ID = "fake-account";

const DEFAULT_OPTIONS = {
  // Null models a phone that is signed out. Each account has its own files.
  accountId: FAKE_ACCOUNT_ID,
  // As on Android, the account is unavailable until requestAccess() has been called.
  needsConsent: false,
  // list() returns no entries, but the files stay.
  isEmpty: false,
  isFull: false,
  // As on iCloud, put() only queues a file, until completeUploads() is called.
  defersUploads: false,
  // The code that list(), get(), put() and remove() reject with.
  errorCode: null,
  delayMs: 0,
};

/**
 * A CloudStore in memory. `configure` changes the options at any time. `loadSnapshot` supplies the
 * initial files of the default account, and is not called before the first access to a file.
 */
export function createFakeCloudStore({ loadSnapshot = async () => [], ...initialOptions } = {}) {
  const options = { ...DEFAULT_OPTIONS, ...initialOptions };
  const filesByAccount = new Map();
  const queuedKeys = new Set();

  function getFiles(accountId = options.accountId) {
    if (!filesByAccount.has(accountId)) {
      filesByAccount.set(accountId, new Map());
    }
    return filesByAccount.get(accountId);
  }

  let loadInitialFiles = once(async () => {
    filesByAccount.set(FAKE_ACCOUNT_ID, new Map(await loadSnapshot()));
  });

  async function getAccount() {
    if (options.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, options.delayMs));
    }
    return options.needsConsent ? null : options.accountId;
  }

  async function openFiles() {
    if ((await getAccount()) === null) {
      throw new AppError("cloudNoAccount", "The fake cloud has no account");
    }
    if (options.errorCode) {
      throw new AppError(options.errorCode, `The fake cloud's errorCode is ${options.errorCode}`);
    }
    await loadInitialFiles?.();
    return getFiles();
  }

  return {
    getAccount,

    requestAccess() {
      options.needsConsent = false;
      return getAccount();
    },

    async list() {
      const entries = [...(await openFiles())].map(([key, bytes]) => ({
        key,
        size: bytes.length,
        isUploaded: !queuedKeys.has(key),
      }));
      return options.isEmpty ? [] : entries;
    },

    async get(key) {
      const files = await openFiles();
      if (!files.has(key)) {
        throw new AppError("cloudNotFound", `No cloud file has the key ${key}`);
      }
      return files.get(key);
    },

    async put(key, bytes) {
      const files = await openFiles();
      if (options.isFull) {
        throw new AppError("cloudStorageFull", `No cloud space left to write ${key}`);
      }
      if (options.defersUploads && !files.has(key)) {
        queuedKeys.add(key);
      }
      files.set(key, bytes);
    },

    async remove(key) {
      (await openFiles()).delete(key);
      queuedKeys.delete(key);
    },

    configure: (changes) => void Object.assign(options, changes),
    completeUploads: () => queuedKeys.clear(),

    /** Returns the current account's files as `[key, bytes]` pairs. */
    async exportSnapshot() {
      await loadInitialFiles?.();
      return [...getFiles()];
    },

    /** Replaces the current account's files, so an empty `snapshot` wipes the cloud. */
    importSnapshot(snapshot) {
      loadInitialFiles = null;
      filesByAccount.set(options.accountId, new Map(snapshot));
      queuedKeys.clear();
    },
  };
}
