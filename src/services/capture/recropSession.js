import noop from "lodash/noop";
import { AppError } from "@/domain/AppError";
import { createReviewSession, createSessionCandidate } from "./reviewSession";

const CANDIDATE_ID = 1;

/** Reopens a magnet's original. Its crop is the only candidate, and a marked area replaces it. */
export function startRecropSession(dependencies, magnetId) {
  const { assets, assetStore, imageProcessor, magnets } = dependencies;
  let releaseOriginal = noop;
  const session = createReviewSession(dependencies, {
    addCrop,
    releasePhotoAsset: () => releaseOriginal(),
  });

  function addCrop(crop) {
    session.actions.replaceCrop(CANDIDATE_ID, { ...crop, initialCrop: crop });
    return CANDIDATE_ID;
  }

  async function openOriginal({ originalPath: name, cropOptions }) {
    // Sync can delete the magnet while its original is on screen.
    releaseOriginal = assets.retainAssets([name]);
    if (!(await assetStore.hasFile(name))) {
      throw new AppError("originalMissing", `The original ${name} is not on this device`);
    }
    const size = await imageProcessor.getPhotoSize(name);
    return { name, ...size, focalLength35mm: cropOptions.focalLength35mm ?? null };
  }

  async function saveCrop() {
    const candidate = session.sessionState.findCandidate(CANDIDATE_ID);
    await magnets.replaceCutout(magnetId, await session.getMagnetImage(candidate));
  }

  session.loadCandidates(async () => {
    const magnet = await magnets.getMagnet(magnetId);
    const { cropQuad, cropOptions } = magnet;
    const photo = await openOriginal(magnet);
    const crop = await imageProcessor.createQuadCandidate(photo, cropQuad, cropOptions);
    const storedCrop = { ...crop, cropOptions: { ...crop.cropOptions, ...cropOptions } };
    return { photo, storedCrop, candidates: [createSessionCandidate(CANDIDATE_ID, storedCrop)] };
  });

  return { ...session.actions, saveCrop: () => session.cutoutQueue.enqueueTask(saveCrop) };
}
