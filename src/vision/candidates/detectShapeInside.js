import clamp from "lodash/clamp";
import maxBy from "lodash/maxBy";
import { MIN_OPAQUE_SHARE } from "@/constants/vision";
import { clipPolygon } from "@/utils/geometry/clipPolygon";
import { getBoundingBox, getPolygonArea } from "@/utils/geometry/polygon";
import { detectOutlines } from "../detection/detectOutlines";

// A selection is often tight or cuts a corner, and detection needs some surface around the magnet.
const MARGIN_RATIO = 0.1;
const MIN_MARGIN_PX = 16;

/** The share of the quad `corners` that lies inside `outline`. */
export function getCoverage(outline, corners) {
  return getPolygonArea(clipPolygon(outline, corners)) / getPolygonArea(corners);
}

function getSearchRegion(corners, photo) {
  const box = getBoundingBox(corners);
  const margin = Math.max(MARGIN_RATIO * Math.sqrt(box.width * box.height), MIN_MARGIN_PX);
  const x = clamp(Math.round(box.x - margin), 0, photo.width);
  const y = clamp(Math.round(box.y - margin), 0, photo.height);
  const right = clamp(Math.round(box.x + box.width + margin), 0, photo.width);
  const bottom = clamp(Math.round(box.y + box.height + margin), 0, photo.height);
  return { x, y, width: right - x, height: bottom - y };
}

/** Resolves to the `{ outline, holes }` that covers the most of the quad `corners`, or to null. */
export async function detectShapeInside({ cv, image, photo, checkpoint }, corners) {
  const region = getSearchRegion(corners, photo);
  const detections = await detectOutlines(cv, image, { region, checkpoint });
  const best = maxBy(detections, ({ outline }) => getCoverage(outline, corners));
  return best && getCoverage(best.outline, corners) >= MIN_OPAQUE_SHARE ? best : null;
}
