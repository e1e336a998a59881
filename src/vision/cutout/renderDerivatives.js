import chunk from "lodash/chunk";
import {
  HIT_MASK_SIZE,
  SHADOW_PADDING_RATIO,
  THUMBNAIL_LONG_EDGE_PX,
} from "@/constants/derivatives";
import { getShadowName, getThumbnailName } from "@/domain/assetNames";

const SHADOW_LONG_EDGE_PX = 128;
const SHADOW_SIGMA_RATIO = 0.025;

// A cell counts as opaque above this mean alpha, so that thin parts can be touched.
const MIN_HIT_ALPHA = 8;
const BITS_PER_HEX_DIGIT = 4;

function scaleToLongEdge({ width, height }, longEdge) {
  const scale = longEdge / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Averages colours weighted by alpha, or transparent pixels would darken the edge. */
async function renderThumbnail(cv, cutout, checkpoint) {
  const longEdge = Math.min(THUMBNAIL_LONG_EDGE_PX, Math.max(cutout.width, cutout.height));
  const size = scaleToLongEdge(cutout, longEdge);
  const [red, green, blue, fullAlpha] = cv.splitChannels(cutout);
  const alpha = cv.resizeMatrix(fullAlpha, size, "area");
  const channels = [];
  for (const channel of [red, green, blue]) {
    await checkpoint();
    const premultiplied = cv.multiplyMatrices(channel, fullAlpha, 1 / 255);
    channels.push(cv.divideMatrices(cv.resizeMatrix(premultiplied, size, "area"), alpha, 255));
  }
  return { thumbnail: cv.mergeChannels([...channels, alpha]), alpha };
}

function renderShadow(cv, alpha) {
  const silhouette = cv.resizeMatrix(alpha, scaleToLongEdge(alpha, SHADOW_LONG_EDGE_PX), "area");
  const padded = cv.padMatrix(silhouette, Math.round(SHADOW_PADDING_RATIO * SHADOW_LONG_EDGE_PX));
  const black = cv.createFilledMatrix({ ...padded, channelCount: 3 }, 0);
  const blurred = cv.applyGaussianBlur(padded, SHADOW_SIGMA_RATIO * SHADOW_LONG_EDGE_PX);
  return cv.mergeChannels([black, blurred]);
}

function getHitMask(cv, alpha) {
  const cells = cv.resizeMatrix(alpha, { width: HIT_MASK_SIZE, height: HIT_MASK_SIZE }, "area");
  const bits = Array.from(cv.readMatrix(cells), (meanAlpha) => Number(meanAlpha > MIN_HIT_ALPHA));
  return chunk(bits, BITS_PER_HEX_DIGIT)
    .map((digitBits) => parseInt(digitBits.join(""), 2).toString(16))
    .join("");
}

/** Writes the thumbnail and the shadow of the asset `cutoutName`, and resolves to its hit mask. */
export async function renderDerivatives(cv, cutoutName, checkpoint) {
  const cutout = await cv.readImage(cutoutName, 4);
  await checkpoint();
  const { thumbnail, alpha } = await renderThumbnail(cv, cutout, checkpoint);
  await cv.writePng(getThumbnailName(cutoutName), thumbnail);
  await cv.writePng(getShadowName(cutoutName), renderShadow(cv, alpha));
  return { hitMask: getHitMask(cv, alpha) };
}
