import noop from "lodash/noop";
import uniqBy from "lodash/uniqBy";
import { MAX_IMAGE_BYTES } from "@/constants/sync";
import { validateImage } from "@/domain/sync/cloudContent";
import { listAssetReferences } from "@/repositories/assetReferences";
import { findLiveRecords } from "@/repositories/records";
import { downloadFile, runTransfers, trackProgress } from "./transfers";

async function findMissingImages({ database, assetStore }) {
  const references = await database.runQuery(listAssetReferences);
  const fileNames = new Set(await assetStore.listNames());
  return references.filter(({ assetName }) => !fileNames.has(assetName));
}

/** Stores an image completely or not at all, so that the next run retries whatever failed. */
async function storeImage({ assets, assetStore, derivatives }, { kind, assetName }, writeFile) {
  const releaseAsset = assets.retainAssets([assetName]);
  try {
    await writeFile();
    if (kind === "cutout") {
      await derivatives.generateDerivatives(assetName);
    }
  } catch (error) {
    await assetStore.removeFile(assetName);
    throw error;
  } finally {
    await releaseAsset();
  }
}

async function downloadImage(run, { file, ...image }) {
  const bytes = await downloadFile(run, file, MAX_IMAGE_BYTES, validateImage);
  if (!bytes) {
    return;
  }
  try {
    await storeImage(run, image, () => run.assetStore.writeBytes(image.assetName, bytes));
  } catch (error) {
    if (error.code !== "unreadableImage") {
      throw error;
    }
    run.rejectedKeys.add(file.key);
  }
}

async function renderCutout({ database, imageProcessor }, cutoutPath) {
  const [{ originalPath, cropQuad, cropOptions }] = await database.runQuery((connection) =>
    findLiveRecords(connection, "magnet", "cutoutPath", [cutoutPath]),
  );
  try {
    const size = await imageProcessor.getPhotoSize(originalPath);
    const focalLength35mm = cropOptions.focalLength35mm ?? null;
    const photo = { name: originalPath, ...size, focalLength35mm };
    await imageProcessor.renderCutout(photo, { cropQuad, cropOptions }, cutoutPath);
  } finally {
    await imageProcessor.releasePhoto();
  }
}

/**
 * An edit that this device made to a placeholder can win over another device's re-crop, after every
 * copy of the cutout that it names is gone. The original and the crop reproduce that cutout.
 */
async function restoreLostCutouts(run, listing, missingImages) {
  const lostCutouts = missingImages.filter(
    ({ kind, assetName, deviceId }) =>
      kind === "cutout" && deviceId === run.deviceId && !listing.imageFiles.has(assetName),
  );
  for (const cutout of lostCutouts) {
    // Without its original a cutout stays missing, and is reported as such.
    await storeImage(run, cutout, () => renderCutout(run, cutout.assetName)).catch(noop);
  }
}

/** Downloads the images that live records name and the device lacks, apart from `skippedKeys`. */
export async function pullImages(run, listing, skippedKeys) {
  const missingImages = await findMissingImages(run);
  if (missingImages.length === 0) {
    return { imageFailures: [], missingImages };
  }
  const downloads = uniqBy(missingImages, "assetName")
    .map((image) => ({ ...image, file: listing.imageFiles.get(image.assetName) }))
    .filter(({ file }) => file && !skippedKeys.has(file.key));
  const imageFailures = await runTransfers(
    run,
    downloads,
    trackProgress(run, "images", downloads.length, (download) => downloadImage(run, download)),
  );
  await restoreLostCutouts(run, listing, missingImages);
  return { imageFailures, missingImages: await findMissingImages(run) };
}
