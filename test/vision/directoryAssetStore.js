import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

/** The part of an AssetStore that the ImageProcessor uses, on the files in `directory`. */
export function createDirectoryAssetStore(directory) {
  return {
    readBytes: (name) => readFile(path.join(directory, name)),
    writeBytes: (name, bytes) => writeFile(path.join(directory, name), bytes),
  };
}
