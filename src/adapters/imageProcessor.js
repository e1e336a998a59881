import { OpenCV } from "react-native-fast-opencv";
import { createImageProcessor } from "@/vision/createImageProcessor";
import { createNativeOpenCvBackend } from "./nativeOpenCvBackend";

export function createNativeImageProcessor(assetStore) {
  return createImageProcessor(() => createNativeOpenCvBackend(OpenCV, assetStore));
}
