import { orderPhotoCorners, requireValidQuad } from "@/domain/capture/crop";
import { getRectangleCorners } from "@/utils/geometry/quad";
import { createCropEditor } from "./cropEditor";
import { createCutoutQueue } from "./cutoutQueue";
import { createSessionState } from "./sessionState";

export function createSessionCandidate(id, crop) {
  return { ...crop, id, initialCrop: crop, isSelected: true, cutout: null, renderError: null };
}

/**
 * What a capture and a re-crop share: one photo, its candidates and the files rendered for them.
 * `actions` is the part that screens call. `addCrop(crop)` receives each area that the user marks,
 * and returns the id of the candidate that it becomes.
 */
export function createReviewSession(dependencies, { addCrop, releasePhotoAsset }) {
  const { imageProcessor } = dependencies;
  const abortController = new AbortController();
  const sessionState = createSessionState();
  const cutoutQueue = createCutoutQueue(dependencies, sessionState, abortController.signal);
  const { getState, setState, subscribe, findCandidate, updateCandidates } = sessionState;

  /** `readState(signal)` resolves with the first `candidates` and any other state. */
  function loadCandidates(readState) {
    return cutoutQueue.enqueueTask(async () => {
      try {
        setState({ ...(await readState(abortController.signal)), status: "ready" });
        getState().candidates.forEach(({ id }) => cutoutQueue.scheduleCutout(id));
      } catch (error) {
        setState({ status: "failed", error });
      }
    });
  }

  /** Returns the image fields of a magnet record. Call it from a task of `cutoutQueue`. */
  async function getMagnetImage(candidate) {
    const { cropQuad, cropOptions } = candidate;
    const cutout = await cutoutQueue.ensureCutout(candidate);
    return { ...cutout, cropQuad, cropOptions, originalPath: getState().photo.name };
  }

  async function addRegion(region) {
    const { photo } = getState();
    requireValidQuad(getRectangleCorners(region), photo);
    return addCrop(await imageProcessor.detectInRegion(photo, region));
  }

  /** `corners` may be in any order. */
  async function addQuad(corners) {
    const { photo } = getState();
    const cropQuad = orderPhotoCorners(corners, photo);
    requireValidQuad(cropQuad, photo);
    // Corners are marked where detection has failed, so a detected outline must not cut into them.
    const cropOptions = { maskMode: "rectangle" };
    return addCrop(await imageProcessor.createQuadCandidate(photo, cropQuad, cropOptions));
  }

  function replaceCrop(candidateId, crop) {
    updateCandidates(({ id }) => id === candidateId, { ...crop, cutout: null, renderError: null });
    cutoutQueue.scheduleCutout(candidateId);
  }

  function openCropEditor(candidateId) {
    return createCropEditor(dependencies, getState().photo, findCandidate(candidateId).initialCrop);
  }

  /** Stops the work in progress and removes every file that was not saved. */
  async function closeSession() {
    abortController.abort();
    await cutoutQueue.releaseCutouts();
    await imageProcessor.releasePhoto();
    await releasePhotoAsset();
  }

  return {
    sessionState,
    cutoutQueue,
    loadCandidates,
    getMagnetImage,
    actions: { getState, subscribe, addRegion, addQuad, replaceCrop, openCropEditor, closeSession },
  };
}
