import path from "node:path";
import { loadNativeScript } from "../../test/native/loadNativeScript";
import { createNodeImageProcessor } from "../../test/nodeImageProcessor";
import { loadNodeBackend } from "../../test/nodeOpenCv";
import { createDirectoryAssetStore } from "../../test/vision/directoryAssetStore";
import { exportCutouts } from "./exportCutouts";

// An exporter is exportCutouts on one backend, `(photo, baseName)`, with assets in `directory`.

export async function loadOpenCvJsExporter(directory) {
  await loadNodeBackend();
  const imageProcessor = createNodeImageProcessor(createDirectoryAssetStore(directory));
  return (photo, baseName) => exportCutouts(imageProcessor, photo, baseName);
}

export async function loadNativeExporter(directory) {
  const runNativeScript = await loadNativeScript("scripts/cutouts/nativeEntry.js");
  return (photo, baseName) =>
    runNativeScript({ directory: path.resolve(directory), photo, baseName });
}
