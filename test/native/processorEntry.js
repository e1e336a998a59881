import { createImageProcessor } from "@/vision/createImageProcessor";
import { createHostBackend } from "./host/createHostBackend";

/** Calls one method of the ImageProcessor. An AppError is returned as `{ errorCode }`. */
export async function main({ directory, methodName, parameters }) {
  const imageProcessor = createImageProcessor(() => createHostBackend(directory));
  try {
    return await imageProcessor[methodName](...parameters);
  } catch (error) {
    if (error.name !== "AppError") {
      throw error;
    }
    return { errorCode: error.code };
  }
}
