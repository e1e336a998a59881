import round from "lodash/round";
import sharp from "sharp";
import { CUTOUT_LONG_EDGE_PIXELS, getCutoutPath } from "./cutouts";
import { renderPhoto } from "./renderPhoto";

const ORIGINAL_EDGE_PIXELS = 900;
const DECIMAL_COUNT = 4;

/** Photographs one magnet from the front, centred and at the size of its cutout. */
export function renderOriginal(id) {
  return renderPhoto({
    width: ORIGINAL_EDGE_PIXELS,
    height: ORIGINAL_EDGE_PIXELS,
    tiltDegrees: 0,
    surface: "walnut",
    magnets: [{ id, x: 0, y: 0, size: CUTOUT_LONG_EDGE_PIXELS, degrees: 0 }],
  });
}

/** Returns the size of the magnet's bounding box as fractions of its original's edge. */
export async function readRelativeSize(id) {
  const { width, height } = await sharp(getCutoutPath(id)).metadata();
  return {
    width: round(width / ORIGINAL_EDGE_PIXELS, DECIMAL_COUNT),
    height: round(height / ORIGINAL_EDGE_PIXELS, DECIMAL_COUNT),
  };
}
