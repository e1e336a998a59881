import { createCutoutName } from "@/domain/assetNames";

/**
 * Calls `writeFiles(cutoutPath)`, which resolves with `{ aspectRatio }`, under a new name. Returns
 * `{ cutout, releaseAssets }`, which retains the files. A failure leaves no file behind.
 */
export async function renderRetainedCutout(assets, writeFiles) {
  const cutoutPath = createCutoutName();
  const releaseAssets = assets.retainAssets([cutoutPath]);
  try {
    const { aspectRatio } = await writeFiles(cutoutPath);
    return { cutout: { cutoutPath, aspectRatio }, releaseAssets };
  } catch (error) {
    await releaseAssets();
    throw error;
  }
}
