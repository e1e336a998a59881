import { createICloudStore } from "@/adapters/cloud/iCloudStore";
import { createMemorySettingsStorage } from "../memorySettingsStorage";

function createNativeError(code) {
  return Object.assign(new Error("The operation could not be completed"), { code });
}

/** A stand-in for the Swift side of modules/icloud-store. */
function createFakeModule(iCloud) {
  let archiveCount = 0;

  function openContainer() {
    if (!iCloud.identity) {
      throw createNativeError("NoContainer");
    }
    return iCloud.files;
  }

  return {
    // Each archive of an identity differs from the previous one, as NSKeyedArchiver's may.
    getIdentityToken: async () => iCloud.identity && `${iCloud.identity}:${archiveCount++}`,
    isCurrentIdentity: async (identityToken) => identityToken.split(":")[0] === iCloud.identity,

    listFiles: async () => [
      { name: "Documents", size: 0, isDirectory: true, isUploaded: true, uploadErrorCode: "" },
      ...[...openContainer()].map(([name, { bytes, uploadErrorCode }]) => ({
        name,
        size: bytes.length,
        isDirectory: false,
        isUploaded: !uploadErrorCode,
        uploadErrorCode,
      })),
    ],

    async readFile(name) {
      if (!openContainer().has(name)) {
        throw createNativeError("NSCocoaErrorDomain:260");
      }
      return iCloud.files.get(name).bytes;
    },

    async writeFile(name, bytes) {
      if (iCloud.writeErrorCode) {
        throw createNativeError(iCloud.writeErrorCode);
      }
      openContainer().set(name, { bytes: bytes.slice(), uploadErrorCode: iCloud.uploadErrorCode });
    },

    async removeFile(name) {
      if (!openContainer().delete(name)) {
        throw createNativeError("NSCocoaErrorDomain:4");
      }
    },
  };
}

/** Returns the mutable state of an iCloud account. `identity` is null when signed out. */
export function createFakeICloud() {
  const settingsStorage = createMemorySettingsStorage();
  const iCloud = {
    files: new Map(),
    identity: "first-account",
    uploadErrorCode: "",
    writeErrorCode: "",
    createStore: () => createICloudStore(iCloud.nativeModule, settingsStorage, { retryDelayMs: 0 }),
  };
  iCloud.nativeModule = createFakeModule(iCloud);
  return iCloud;
}
