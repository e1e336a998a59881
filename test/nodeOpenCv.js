import openCv from "@techstark/opencv-js";
import once from "lodash/once";
import { createOpenCv } from "@/vision/opencv/createOpenCv";
import { loadOpenCvJsBackend } from "../dev/vision/openCvJsBackend";

export const loadNodeBackend = once(() => loadOpenCvJsBackend(openCv));

export async function loadNodeOpenCv() {
  return createOpenCv(await loadNodeBackend());
}
