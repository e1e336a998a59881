import { OpenCV } from "react-native-fast-opencv";
import { createImageProcessor } from "@/vision/createImageProcessor";
import { createNativeOpenCvBackend } from "./nativeOpenCvBackend";
import { preserveColorProfiles } from "./preserveColorProfiles";

// A timer waits for the next frame. An idle callback runs as soon as no other task is queued.
const scheduleTask = (callback) => requestIdleCallback(callback);

export function createNativeImageProcessor(assetStore) {
  const loadBackend = () => createNativeOpenCvBackend(OpenCV, assetStore);
  return preserveColorProfiles(createImageProcessor(loadBackend, scheduleTask), assetStore);
}
