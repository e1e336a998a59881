import isEqual from "lodash/isEqual";
import pLimit from "p-limit";
import { getInscribedEllipse, requireValidQuad } from "@/domain/capture/crop";
import { renderRetainedCutout } from "./renderRetainedCutout";

const PREVIEW_OPTIONS = { maxLongEdge: 512 };
// The screen shows the previous preview until the newest has been decoded.
const RETAINED_PREVIEW_COUNT = 2;

/** Turns drafts, as `getCropDraft` returns them, into crops and previews of one candidate. */
export function createCropEditor({ imageProcessor, assets }, photo, initialCrop) {
  const enqueueTask = pLimit(1);
  const releaseCallbacks = [];
  let latestDraft = null;
  let fittedCrop = initialCrop;

  /** Fitting can detect the outline again, so it runs only for a new quad or mask. */
  async function fitCrop({ cropQuad, maskMode }) {
    const isMatch = (crop) =>
      isEqual(crop.cropQuad, cropQuad) && crop.cropOptions.maskMode === maskMode;
    const cropOptions = { ...initialCrop.cropOptions, maskMode };
    fittedCrop =
      [initialCrop, fittedCrop].find(isMatch) ??
      (await imageProcessor.createQuadCandidate(photo, cropQuad, cropOptions));
    return fittedCrop;
  }

  async function buildCrop(draft) {
    const { cropQuad, ...editedOptions } = draft;
    requireValidQuad(cropQuad, photo);
    const crop = await fitCrop(draft);
    // An unmoved quad keeps the proportions that were measured together with its neighbours.
    const measuredCrop = isEqual(cropQuad, initialCrop.cropQuad) ? initialCrop : crop;
    const { rectifiedAspectRatio } = measuredCrop.cropOptions;
    const outline = draft.maskMode === "round" ? getInscribedEllipse(cropQuad) : crop.outline;
    return {
      outline,
      cropQuad,
      cropOptions: { ...crop.cropOptions, ...editedOptions, rectifiedAspectRatio },
    };
  }

  async function renderDraft(draft) {
    const crop = await buildCrop(draft);
    const { cutout, releaseAssets } = await renderRetainedCutout(assets, (cutoutPath) =>
      imageProcessor.renderCutout(photo, crop, cutoutPath, PREVIEW_OPTIONS),
    );
    releaseCallbacks.push(releaseAssets);
    if (releaseCallbacks.length > RETAINED_PREVIEW_COUNT) {
      const releaseOldest = releaseCallbacks.shift();
      await releaseOldest();
    }
    return cutout;
  }

  /** Resolves with the cutout, or with null if a newer draft arrives before this one's turn. */
  function renderPreview(draft) {
    latestDraft = draft;
    return enqueueTask(() => (draft === latestDraft ? renderDraft(draft) : null));
  }

  function releasePreviews() {
    latestDraft = null;
    return enqueueTask(() =>
      Promise.all(releaseCallbacks.splice(0).map((releaseAssets) => releaseAssets())),
    );
  }

  return { buildCrop, renderPreview, releasePreviews };
}
