import chunk from "lodash/chunk";
import {
  HIT_MASK_SIZE,
  SHADOW_PADDING_RATIO,
  THUMBNAIL_LONG_EDGE_PX,
} from "@/constants/derivatives";
import { getShadowName, getThumbnailName } from "@/domain/assetNames";

const SHADOW_LONG_EDGE_PX = 128;

// Together these box blurs approximate a Gaussian whose sigma is 2.5% of SHADOW_LONG_EDGE_PX.
const SHADOW_BLUR_SIZES_PX = [5, 7, 7];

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
function renderThumbnail(cv, cutout) {
  if (Math.max(cutout.width, cutout.height) <= THUMBNAIL_LONG_EDGE_PX) {
    return cutout;
  }
  const size = scaleToLongEdge(cutout, THUMBNAIL_LONG_EDGE_PX);
  return cv.unpremultiplyAlpha(cv.resizeMatrix(cv.premultiplyAlpha(cutout), size, "area"));
}

function renderShadow(cv, alpha) {
  const silhouette = cv.resizeMatrix(alpha, scaleToLongEdge(alpha, SHADOW_LONG_EDGE_PX), "area");
  const padded = cv.padMatrix(silhouette, Math.round(SHADOW_PADDING_RATIO * SHADOW_LONG_EDGE_PX));
  const black = cv.createFilledMatrix({ ...padded, channelCount: 3 }, 0);
  const blurred = SHADOW_BLUR_SIZES_PX.reduce(
    (source, size) => cv.applyBoxBlur(source, size),
    padded,
  );
  return cv.mergeChannels([black, blurred]);
}

function getHitMask(cv, alpha) {
  const cells = cv.resizeMatrix(alpha, { width: HIT_MASK_SIZE, height: HIT_MASK_SIZE }, "area");
  const bits = Array.from(cv.readMatrix(cells), (meanAlpha) => Number(meanAlpha > MIN_HIT_ALPHA));
  return chunk(bits, BITS_PER_HEX_DIGIT)
    .map((digitBits) => parseInt(digitBits.join(""), 2).toString(16))
    .join("");
}

/** Writes the thumbnail and the shadow of the RGBA matrix `cutout`, and resolves to its hit mask. */
export async function renderDerivatives({ cv, checkpoint }, cutout, cutoutName) {
  await checkpoint();
  const thumbnail = renderThumbnail(cv, cutout);
  await checkpoint();
  await cv.writePng(getThumbnailName(cutoutName), thumbnail);
  const alpha = cv.splitChannels(thumbnail).at(-1);
  await cv.writePng(getShadowName(cutoutName), renderShadow(cv, alpha));
  return { hitMask: getHitMask(cv, alpha) };
}
