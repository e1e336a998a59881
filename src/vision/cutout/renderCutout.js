import clamp from "lodash/clamp";
import { chainHomographies, createScaling, createTranslation } from "@/utils/geometry/homography";
import { getCutoutLayout } from "./getCutoutLayout";
import { removeFringe } from "./removeFringe";
import { renderAlpha } from "./renderAlpha";

const MAX_SUPERSAMPLING = 3;

// A small cutout is shown enlarged, where the sharpness of cubic interpolation is worth its cost.
const MAX_CUBIC_PIXEL_COUNT = 400 * 400;

/** Resamples the rectangle `bounds` of the cutout. A small preview averages several samples. */
function warpColors(cv, image, { cutoutToPhoto, scale }, bounds) {
  const supersampling = clamp(Math.floor(1 / scale), 1, MAX_SUPERSAMPLING);
  // OpenCV addresses the centres of pixels, and the layout their corners.
  const sampleToPhoto = chainHomographies(
    createTranslation(0.5, 0.5),
    createScaling(1 / supersampling),
    createTranslation(bounds.x, bounds.y),
    cutoutToPhoto,
    createTranslation(-0.5, -0.5),
  );
  const size = { width: bounds.width * supersampling, height: bounds.height * supersampling };
  const interpolation = size.width * size.height > MAX_CUBIC_PIXEL_COUNT ? "linear" : "cubic";
  const samples = cv.warpPerspective(image, sampleToPhoto, size, { interpolation });
  return supersampling === 1 ? samples : cv.resizeMatrix(samples, bounds, "area");
}

/** Resolves to the RGBA cutout of `crop`, cropped to the bounds of its alpha. */
export async function renderCutout(job, crop, maxLongEdge) {
  const { cv, image, photo, checkpoint } = job;
  const layout = getCutoutLayout(crop, photo, maxLongEdge);
  const fullAlpha = layout.isOpaque
    ? cv.createFilledMatrix({ ...layout.size, depth: "uint8" }, 255)
    : renderAlpha(cv, layout.rings, layout.size);
  const bounds = cv.getMaskBounds(fullAlpha);
  if (bounds.width === 0) {
    // The outline is thinner than a pixel at this size.
    const cropOptions = { ...crop.cropOptions, maskMode: "rectangle" };
    return renderCutout(job, { ...crop, cropOptions }, maxLongEdge);
  }
  const alpha = cv.cropMatrix(fullAlpha, bounds);
  await checkpoint();

  const colors = warpColors(cv, image, layout, bounds);
  await checkpoint();
  const cleanColors = layout.isOpaque ? colors : removeFringe(cv, colors, alpha);
  return cv.mergeChannels([cleanColors, alpha]);
}
