import { del, entries, set } from "idb-keyval";
import { AppError } from "@/domain/AppError";
import { useSwitches } from "./preview/switches";

function createEntry(blob) {
  return { blob, uri: URL.createObjectURL(blob) };
}

/** An AssetStore in IndexedDB, so that images survive a reload. */
export async function createBrowserAssetStore() {
  const storedBlobs = await entries();
  const files = new Map(storedBlobs.map(([name, blob]) => [name, createEntry(blob)]));

  return {
    getUri: (name) => files.get(name)?.uri,
    listNames: async () => [...files.keys()],
    hasFile: async (name) => files.has(name),
    readBytes: async (name) => new Uint8Array(await files.get(name).blob.arrayBuffer()),

    async writeBytes(name, bytes) {
      if (useSwitches.getState().diskFull) {
        throw new AppError("storageFull", `Cannot write ${name} while diskFull is on`);
      }
      const blob = new Blob([bytes], { type: name.endsWith(".png") ? "image/png" : "image/jpeg" });
      await set(name, blob);
      files.set(name, createEntry(blob));
    },

    async removeFile(name) {
      await del(name);
      files.delete(name);
    },
  };
}
