import clamp from "lodash/clamp";
import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";
import { TOUCH_TARGET_SIZE } from "@/constants/theme";
import { getDistance } from "@/utils/geometry/point";
import { getPolygonArea, isPointInPolygon } from "@/utils/geometry/polygon";
import { convertToPhotoPoint, convertToStagePoint } from "./photoFrame";

const CHECKBOX_RADIUS = 15;

/** The stage point of a candidate's checkbox: the outline's top right, inside the photo. */
export function getCheckboxCenter({ outline }, frame) {
  const stagePoints = outline.map((point) => convertToStagePoint(point, frame));
  const topRight = maxBy(stagePoints, ({ x, y }) => x - y);
  return {
    x: clamp(topRight.x, frame.x + CHECKBOX_RADIUS, frame.x + frame.width - CHECKBOX_RADIUS),
    y: clamp(topRight.y, frame.y + CHECKBOX_RADIUS, frame.y + frame.height - CHECKBOX_RADIUS),
  };
}

/** A tap hits the checkbox under it, or else the smallest outline, or else a checkbox nearby. */
export function findTappedCandidate(candidates, stagePoint, frame) {
  const photoPoint = convertToPhotoPoint(stagePoint, frame);
  const getCheckboxDistance = (candidate) =>
    getDistance(stagePoint, getCheckboxCenter(candidate, frame));
  const nearestCandidate = minBy(candidates, getCheckboxDistance);
  const distance = nearestCandidate ? getCheckboxDistance(nearestCandidate) : Infinity;
  if (distance <= CHECKBOX_RADIUS) {
    return nearestCandidate;
  }
  const enclosingCandidate = minBy(
    candidates.filter(({ outline }) => isPointInPolygon(photoPoint, outline)),
    ({ outline }) => getPolygonArea(outline),
  );
  return enclosingCandidate ?? (distance <= TOUCH_TARGET_SIZE / 2 ? nearestCandidate : null);
}
