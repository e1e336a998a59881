import { OpenCV } from "react-native-fast-opencv";
import { createImageProcessor } from "@/vision/createImageProcessor";
import { createNativeOpenCvBackend } from "./nativeOpenCvBackend";
import { preserveColorProfiles } from "./preserveColorProfiles";

export function createNativeImageProcessor(assetStore) {
  const imageProcessor = createImageProcessor(() => createNativeOpenCvBackend(OpenCV, assetStore));
  return preserveColorProfiles(imageProcessor, assetStore);
}
