import { createCutoutName } from "@/domain/assetNames";

/**
 * Calls `writeFiles(cutoutPath)`, which resolves with `{ aspectRatio }`, under a new name. Returns
 * `{ cutout, release }`; the files stay until `release()`. A failure leaves no file behind.
 */
export async function renderRetainedCutout(assets, writeFiles) {
  const cutoutPath = createCutoutName();
  const release = assets.retainAssets([cutoutPath]);
  try {
    const { aspectRatio } = await writeFiles(cutoutPath);
    return { cutout: { cutoutPath, aspectRatio }, release };
  } catch (error) {
    await release();
    throw error;
  }
}
