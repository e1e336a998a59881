import { AppError } from "@/domain/AppError";

/** An AssetStore in memory. Writes fail as on a full disk once `remainingWriteCount` reaches 0. */
export function createMemoryAssetStore() {
  const files = new Map();

  const assetStore = {
    remainingWriteCount: Infinity,
    getUri: (name) => `memory://${name}`,
    listNames: async () => [...files.keys()],
    hasFile: async (name) => files.has(name),

    async readBytes(name) {
      if (!files.has(name)) {
        throw new Error(`No asset has the name ${name}`);
      }
      return files.get(name);
    },

    async writeBytes(name, bytes) {
      if (assetStore.remainingWriteCount <= 0) {
        throw new AppError("storageFull", `No space left to write ${name}`);
      }
      assetStore.remainingWriteCount -= 1;
      files.set(name, bytes);
    },

    async removeFile(name) {
      files.delete(name);
    },
  };
  return assetStore;
}
