import meanBy from "lodash/meanBy";
import sortBy from "lodash/sortBy";
import { fitEllipse } from "@/utils/geometry/ellipse";
import { mapEdges, resamplePolygon } from "@/utils/geometry/polygon";
import { wrapAngle } from "./rectangularity";

const MAX_OVAL_ERROR = 0.012;
const MIN_OVAL_AXIS_RATIO = 1.15;

const CHORD_COUNT = 32;

// 1 when every chord is parallel or perpendicular to the others, and 0 for a circle.
const MIN_CHORD_ALIGNMENT = 0.55;

/** The rotation of a boxy outline, such as a plaque with ornaments, or 0 for any other. */
function getDominantEdgeRotation(outline) {
  const angles = mapEdges(resamplePolygon(outline, CHORD_COUNT), (start, end) =>
    Math.atan2(end.y - start.y, end.x - start.x),
  );
  // Multiplying by 4 makes directions that are a quarter turn apart coincide.
  const meanCosine = meanBy(angles, (angle) => Math.cos(4 * angle));
  const meanSine = meanBy(angles, (angle) => Math.sin(4 * angle));
  if (Math.hypot(meanCosine, meanSine) < MIN_CHORD_ALIGNMENT) {
    return 0;
  }
  const meanAngle = Math.atan2(meanSine, meanCosine) / 4;
  const offsets = angles.map((angle) => wrapAngle(angle - meanAngle, Math.PI / 2));
  return meanAngle + sortBy(offsets)[CHORD_COUNT / 2];
}

/** How far the front view of a shape other than a rectangle is from level, or 0 if unknown. */
export function getShapeRotation(outline, hasPose) {
  const { angle, axisRatio, error } = fitEllipse(outline);
  if (error >= MAX_OVAL_ERROR) {
    return getDominantEdgeRotation(outline);
  }
  // Without a pose an oval may be a tilted disc, whose axes say nothing about its upright.
  return hasPose && axisRatio > MIN_OVAL_AXIS_RATIO ? angle : 0;
}
