import {
  applyCloudTimeout,
  assertValidKey,
  CLOUD_TIMEOUT_MS,
  getTransferTimeMs,
  ignoreErrorCode,
  mapNativeError,
  waitForDuration,
} from "./cloudCalls";

const IDENTITY_STORAGE_KEY = "iCloudIdentityToken";
const EMPTY_LISTING_RETRY_COUNT = 3;
const EMPTY_LISTING_RETRY_DELAY_MS = 2000;
// If two devices create one name, iCloud keeps both and renames the second, as in "name 2.json".
const CONFLICT_COPY_PATTERN = / \d+\.\w+$/;

const APP_ERROR_CODES = {
  NoContainer: "cloudNoAccount",
  "NSCocoaErrorDomain:4": "cloudNotFound", // NSFileNoSuchFileError
  "NSCocoaErrorDomain:260": "cloudNotFound", // NSFileReadNoSuchFileError
  "NSCocoaErrorDomain:640": "storageFull", // NSFileWriteOutOfSpaceError: the phone's own storage
  "NSCocoaErrorDomain:4353": "cloudNotFound", // NSUbiquitousFileUnavailableError
  "NSCocoaErrorDomain:4354": "cloudStorageFull", // NSUbiquitousFileNotUploadedDueToQuotaError
  "NSCocoaErrorDomain:4355": "cloudTimeout", // NSUbiquitousFileUbiquityServerNotAvailable
  "NSFileProviderErrorDomain:-1003": "cloudStorageFull", // NSFileProviderErrorInsufficientQuota
};

function callICloud(promise, byteCount) {
  const timeoutMs = CLOUD_TIMEOUT_MS + getTransferTimeMs(byteCount);
  return applyCloudTimeout(mapNativeError(promise, APP_ERROR_CODES), timeoutMs);
}

function createEntry({ name, size, isUploaded, uploadErrorCode }) {
  const entry = { key: name, size, isUploaded };
  // The system retries after any other upload error by itself.
  const isOverQuota = !isUploaded && APP_ERROR_CODES[uploadErrorCode] === "cloudStorageFull";
  return isOverQuota ? { ...entry, uploadErrorCode: "cloudStorageFull" } : entry;
}

/**
 * A CloudStore on modules/icloud-store. `put` only queues an upload, so a full account shows later,
 * as the `uploadErrorCode` of a listed entry.
 */
export function createICloudStore(
  nativeModule,
  settingsStorage,
  { retryDelayMs = EMPTY_LISTING_RETRY_DELAY_MS } = {},
) {
  let sizesByKey = new Map();

  /** Two archives of one identity can differ, so the first archive remains the account's id. */
  async function getAccount() {
    const currentToken = await callICloud(nativeModule.getIdentityToken());
    if (!currentToken) {
      return null;
    }
    const storedToken = await settingsStorage.getItem(IDENTITY_STORAGE_KEY);
    if (storedToken && (await callICloud(nativeModule.isCurrentIdentity(storedToken)))) {
      return storedToken;
    }
    await settingsStorage.setItem(IDENTITY_STORAGE_KEY, currentToken);
    return currentToken;
  }

  /** On a new installation the listing is empty until iCloud has fetched the container's index. */
  async function listFiles(remainingRetryCount) {
    const items = await callICloud(nativeModule.listFiles());
    const files = items.filter(
      ({ name, isDirectory }) => !isDirectory && !CONFLICT_COPY_PATTERN.test(name),
    );
    if (files.length > 0 || remainingRetryCount === 0) {
      return files;
    }
    await waitForDuration(retryDelayMs);
    return listFiles(remainingRetryCount - 1);
  }

  return {
    getAccount,
    // iOS has no consent prompt: the user signs in to iCloud in the device settings.
    requestAccess: getAccount,

    async list() {
      const files = await listFiles(EMPTY_LISTING_RETRY_COUNT);
      sizesByKey = new Map(files.map(({ name, size }) => [name, size]));
      return files.map(createEntry);
    },

    async get(key) {
      assertValidKey(key);
      return callICloud(nativeModule.readFile(key), sizesByKey.get(key));
    },

    async put(key, bytes) {
      assertValidKey(key);
      await callICloud(nativeModule.writeFile(key, bytes));
    },

    async remove(key) {
      assertValidKey(key);
      await ignoreErrorCode("cloudNotFound", callICloud(nativeModule.removeFile(key)));
    },
  };
}
