import {
  chainHomographies,
  createRotation,
  createScaling,
  createTranslation,
  invertHomography,
  transformPoints,
} from "@/utils/geometry/homography";
import { getBoundingBox } from "@/utils/geometry/polygon";
import { completeCropOptions } from "../cropOptions";
import { estimateAspectRatio } from "../perspective/estimateAspectRatio";
import { convertQuadToPixels } from "../photoCoordinates";
import { getFrontView } from "./getFrontView";

/**
 * Combines perspective, straightening, quarter turns and scale into the one homography
 * `cutoutToPhoto`, so that the photo is resampled once. `rings` is the mask in the cutout's
 * pixels, and `scale` the cutout's resolution relative to the photo's.
 */
export function getCutoutLayout({ cropQuad, cropOptions }, photo, maxLongEdge) {
  const options = completeCropOptions(cropOptions);
  const corners = convertQuadToPixels(cropQuad, photo);
  options.rectifiedAspectRatio ??= estimateAspectRatio(corners, photo, options.planePose);
  const { photoToView, rings, isOpaque } = getFrontView(corners, options, photo);

  const rotation = createRotation((options.quarterTurns * Math.PI) / 2);
  const bounds = getBoundingBox(transformPoints(rotation, rings[0]));
  const scale = Math.min(1, maxLongEdge / Math.max(bounds.width, bounds.height));
  const width = Math.max(1, Math.round(bounds.width * scale));
  const height = Math.max(1, Math.round(bounds.height * scale));
  const viewToCutout = chainHomographies(
    rotation,
    createTranslation(-bounds.x, -bounds.y),
    createScaling(width / bounds.width, height / bounds.height),
  );
  return {
    size: { width, height },
    scale,
    isOpaque,
    rings: rings.map((ring) => transformPoints(viewToCutout, ring)),
    cutoutToPhoto: invertHomography(chainHomographies(photoToView, viewToCutout)),
  };
}
