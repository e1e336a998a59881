import { createImageProcessor } from "@/vision/createImageProcessor";
import { createHostBackend } from "../../test/native/host/createHostBackend";
import { exportCutouts } from "./exportCutouts";

export function main({ directory, photo, baseName }) {
  const imageProcessor = createImageProcessor(() => createHostBackend(directory));
  return exportCutouts(imageProcessor, photo, baseName);
}
