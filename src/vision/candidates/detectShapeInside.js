import clamp from "lodash/clamp";
import maxBy from "lodash/maxBy";
import { MIN_OPAQUE_FRACTION } from "@/constants/vision";
import { clipPolygon } from "@/utils/geometry/clipPolygon";
import { getMeanPoint } from "@/utils/geometry/point";
import { getBoundingBox, getPolygonArea, isPointInPolygon } from "@/utils/geometry/polygon";
import { detectOutlines } from "../detection/detectOutlines";
import { estimatePlanePose } from "../perspective/estimatePlanePose";
import { fitQuad } from "../perspective/fitQuad";

// A selection is often tight or cuts a corner, and detection needs some surface around the magnet.
const MARGIN_RATIO = 0.1;
const MIN_MARGIN_PX = 16;

/** The fraction of the quad `corners` that lies inside `outline`. */
function getCoverage(outline, corners) {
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

/**
 * Resolves to the `shape` that covers the most of the quad `corners`, and the `pose` that it and
 * the photo's other magnets give. Either may be null.
 */
export async function detectShapeInside({ cv, image, photo, plane, checkpoint }, corners) {
  const region = getSearchRegion(corners, photo);
  const detections = await detectOutlines(cv, image, { region, checkpoint });
  const detection = maxBy(detections, ({ outline }) => getCoverage(outline, corners));
  if (!detection || getCoverage(detection.outline, corners) < MIN_OPAQUE_FRACTION) {
    return { shape: null, pose: plane.pose };
  }

  await checkpoint();
  const shape = { ...detection, quad: fitQuad(detection.outline, photo) };
  const neighbors = plane.shapes.filter(
    ({ outline }) => !isPointInPolygon(getMeanPoint(outline), corners),
  );
  return { shape, pose: await estimatePlanePose([...neighbors, shape], photo, checkpoint) };
}
