import once from "lodash/once";
import pLimit from "p-limit";
import { CUTOUT_LONG_EDGE_PX } from "@/constants/vision";
import { createQuadCandidate } from "./candidates/createQuadCandidate";
import { detectCandidates } from "./candidates/detectCandidates";
import { detectInRegion } from "./candidates/detectInRegion";
import { createCheckpoint } from "./createCheckpoint";
import { renderCutout } from "./cutout/renderCutout";
import { renderDerivatives } from "./cutout/renderDerivatives";
import { createOpenCv } from "./opencv/createOpenCv";

const UNKNOWN_PLANE = { shapes: [], pose: null };

/**
 * Creates the ImageProcessor that docs/vision.md describes. `loadBackend` runs on first use.
 * `scheduleTask(callback)` resumes the work after the event loop has had a turn.
 * Calls run one at a time, because OpenCV's objects live in one global store.
 */
export function createImageProcessor(loadBackend, scheduleTask = setTimeout) {
  const loadOpenCv = once(async () => createOpenCv(await loadBackend()));
  const enqueueTask = pLimit(1);
  const runCheckpoint = createCheckpoint(scheduleTask);
  let cachedPhoto = null;
  // renderDerivatives usually follows renderCutout, and then need not decode the PNG.
  let cachedCutout = null;

  function runTask(task) {
    return enqueueTask(async () => {
      const cv = await loadOpenCv();
      return cv.runInAsyncScope(() => task(cv));
    });
  }

  function setCachedCutout(cutout) {
    cachedCutout?.releaseImage();
    cachedCutout = cutout;
  }

  function clearCaches() {
    setCachedCutout(null);
    cachedPhoto?.releaseImage();
    cachedPhoto = null;
  }

  async function loadPhoto(cv, name) {
    if (cachedPhoto?.name !== name) {
      clearCaches();
      const image = await cv.readImage(name, 3);
      cachedPhoto = { name, image, plane: UNKNOWN_PLANE, releaseImage: cv.retainMatrix(image) };
    }
    return cachedPhoto;
  }

  /** Calls `task` with a job: `{ cv, image, photo, plane, checkpoint }`. */
  function runPhotoTask({ name, focalLength35mm = null }, task, signal) {
    return runTask(async (cv) => {
      const checkpoint = () => runCheckpoint(signal);
      await checkpoint();
      const { image, plane } = await loadPhoto(cv, name);
      await checkpoint();
      const photo = { width: image.width, height: image.height, focalLength35mm };
      return task({ cv, image, photo, plane, checkpoint });
    });
  }

  async function detectAndCachePlane(job) {
    const { plane, ...result } = await detectCandidates(job);
    cachedPhoto.plane = plane;
    return result;
  }

  return {
    detectCandidates: (photo, { signal } = {}) => runPhotoTask(photo, detectAndCachePlane, signal),

    detectInRegion: (photo, region) => runPhotoTask(photo, (job) => detectInRegion(job, region)),

    createQuadCandidate: (photo, cropQuad, cropOptions) =>
      runPhotoTask(photo, (job) => createQuadCandidate(job, cropQuad, cropOptions)),

    renderCutout: (photo, crop, cutoutName, { maxLongEdge = CUTOUT_LONG_EDGE_PX } = {}) =>
      runPhotoTask(photo, async (job) => {
        const cutout = await renderCutout(job, crop, maxLongEdge);
        await job.checkpoint();
        await job.cv.writePng(cutoutName, cutout);
        const releaseImage = job.cv.retainMatrix(cutout);
        setCachedCutout({ name: cutoutName, image: cutout, releaseImage });
        return { aspectRatio: cutout.width / cutout.height };
      }),

    renderDerivatives: (cutoutName) =>
      runTask(async (cv) => {
        const isCached = cachedCutout?.name === cutoutName;
        const cutout = isCached ? cachedCutout.image : await cv.readImage(cutoutName, 4);
        return renderDerivatives({ cv, checkpoint: runCheckpoint }, cutout, cutoutName);
      }),

    getPhotoSize: (name) =>
      runPhotoTask({ name }, ({ photo }) => ({ width: photo.width, height: photo.height })),

    releasePhoto: () => enqueueTask(clearCaches),
  };
}
