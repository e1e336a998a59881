import { startCaptureSession } from "./captureSession";
import { startRecropSession } from "./recropSession";

/**
 * Each function returns a session at once, with the status "loading". The caller must end it with
 * `closeSession()`. `dependencies` is `{ assets, assetStore, derivatives, imageProcessor, magnets }`.
 */
export function createCaptureService(dependencies) {
  return {
    startCapture: (pickedPhoto) => startCaptureSession(dependencies, pickedPhoto),
    startRecrop: (magnetId) => startRecropSession(dependencies, magnetId),
  };
}
