import noop from "lodash/noop";
import pLimit from "p-limit";
import { renderRetainedCutout } from "./renderRetainedCutout";

/**
 * Renders the candidates' cutouts one at a time, so that the ImageProcessor stays free for the
 * user's own requests. The file that Review previews is the file that gets saved.
 */
export function createCutoutQueue({ imageProcessor, assets, derivatives }, sessionState, signal) {
  const { getState, findCandidate, updateCandidates } = sessionState;
  const enqueueTask = pLimit(1);
  const releaseCallbacks = [];

  async function renderCutout(candidate) {
    const { cutout, releaseAssets } = await renderRetainedCutout(assets, async (cutoutPath) => {
      const result = await imageProcessor.renderCutout(getState().photo, candidate, cutoutPath);
      await derivatives.generateDerivatives(cutoutPath);
      return result;
    });
    releaseCallbacks.push(releaseAssets);
    return cutout;
  }

  /** Returns the candidate's cutout, and renders it first if it has none. */
  async function ensureCutout(candidate) {
    // The user can adjust the candidate while it renders, which makes the result obsolete.
    const hasSameCrop = ({ id, cropOptions }) =>
      id === candidate.id && cropOptions === candidate.cropOptions;
    try {
      const cutout = candidate.cutout ?? (await renderCutout(candidate));
      updateCandidates(hasSameCrop, { cutout, renderError: null });
      return cutout;
    } catch (renderError) {
      updateCandidates(hasSameCrop, { renderError });
      throw renderError;
    }
  }

  function scheduleCutout(candidateId) {
    enqueueTask(async () => {
      const candidate = findCandidate(candidateId);
      if (candidate && !signal.aborted) {
        // The failure is in `renderError`, and saving tries again.
        await ensureCutout(candidate).catch(noop);
      }
    });
  }

  /** Waits for the running task, so that no file is written after its release. */
  function releaseCutouts() {
    return enqueueTask(() => Promise.all(releaseCallbacks.map((releaseAssets) => releaseAssets())));
  }

  return { enqueueTask, ensureCutout, scheduleCutout, releaseCutouts };
}
