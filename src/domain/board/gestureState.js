"worklet";

import { TOUCH_TARGET_SIZE } from "@/constants/theme";
import { getDistance, getMeanPoint, scalePoint, subtractPoints } from "@/utils/geometry/point";
import { constrainPose, getPoseCenter } from "./geometry";
import { findTargetAt, isPointInBox } from "./hitTest";
import { pivotPose, translatePose } from "./poseChanges";
import { getHandleCenter } from "./selectionFrame";

// A gesture lasts from the first touch down to the last touch up. `target` is the held magnet, with
// its current pose. Movement is measured from an anchor that is reset whenever a touch starts or
// ends, so that neither moves the magnet. Callers pass touches as `{ id, x, y }` in screen points.

const TAP_TOLERANCE_POINTS = 3;

/** `targets` are those of hitTest.js. */
export function createGestureState({ targets, selectedMagnetId, canvasWidth }) {
  const selectedTarget = targets.find(({ magnetId }) => magnetId === selectedMagnetId);
  return { targets, selectedTarget, canvasWidth, touches: [], hasMoved: false };
}

function toCanvasTouch(touch, canvasWidth) {
  return { id: touch.id, ...scalePoint(touch, 1 / canvasWidth) };
}

function omitTouches(touches, omittedTouches) {
  return touches.filter((touch) => !omittedTouches.some(({ id }) => id === touch.id));
}

function isOnHandle({ selectedTarget, canvasWidth }, point) {
  if (!selectedTarget) {
    return false;
  }
  const { aspectRatio, pose } = selectedTarget;
  const handleCenter = scalePoint(getHandleCenter(aspectRatio, pose, canvasWidth), 1 / canvasWidth);
  const touchRadius = TOUCH_TARGET_SIZE / 2 / canvasWidth;
  // A touch near the centre always drags, even in a corner, where the handle lies over the magnet.
  const isNearCenter = getDistance(point, getPoseCenter(pose)) < touchRadius;
  return !isNearCenter && getDistance(point, handleCenter) < touchRadius;
}

function chooseTarget(state, touches) {
  const findTarget = (point) =>
    findTargetAt(point, state.targets, TOUCH_TARGET_SIZE / state.canvasWidth);
  if (state.target && state.hasMoved) {
    return state.target;
  }
  if (touches.length === 1) {
    return findTarget(touches[0]);
  }
  return (
    state.selectedTarget ??
    findTarget(getMeanPoint(touches)) ??
    findTarget(touches[0]) ??
    findTarget(touches[1])
  );
}

function resetAnchor(state, touches, target, usesHandle) {
  return { ...state, touches, target, anchor: { touches, target, usesHandle } };
}

export function addTouches(state, screenTouches) {
  const touches = omitTouches(state.touches, screenTouches).concat(
    screenTouches.map((touch) => toCanvasTouch(touch, state.canvasWidth)),
  );
  if (touches.length === 1 && isOnHandle(state, touches[0])) {
    return resetAnchor(state, touches, state.selectedTarget, true);
  }
  return resetAnchor(state, touches, chooseTarget(state, touches), false);
}

export function removeTouches(state, screenTouches) {
  return resetAnchor(state, omitTouches(state.touches, screenTouches), state.target, false);
}

function getPinchedPose(target, startTouches, touches) {
  const startMidpoint = getMeanPoint(startTouches);
  // About distant fingers, the magnet would swing across the board.
  const pivot = isPointInBox(startMidpoint, target, 0) ? startMidpoint : getPoseCenter(target.pose);
  const startVector = subtractPoints(startTouches[1], startTouches[0]);
  const pose = pivotPose(target.pose, pivot, startVector, subtractPoints(touches[1], touches[0]));
  return translatePose(pose, subtractPoints(getMeanPoint(touches), startMidpoint));
}

function getMovedPose({ target, usesHandle, touches: startTouches }, touches) {
  if (touches.length > 1) {
    return getPinchedPose(target, startTouches.slice(0, 2), touches.slice(0, 2));
  }
  if (usesHandle) {
    const center = getPoseCenter(target.pose);
    const startVector = subtractPoints(startTouches[0], center);
    return pivotPose(target.pose, center, startVector, subtractPoints(touches[0], center));
  }
  return translatePose(target.pose, subtractPoints(touches[0], startTouches[0]));
}

export function moveTouches(state, screenTouches) {
  const { anchor, canvasWidth } = state;
  const touches = state.touches.map((touch) => {
    const screenTouch = screenTouches.find(({ id }) => id === touch.id);
    return screenTouch ? toCanvasTouch(screenTouch, canvasWidth) : touch;
  });
  const tapTolerance = TAP_TOLERANCE_POINTS / canvasWidth;
  const hasMoved =
    state.hasMoved ||
    touches.some((touch, index) => getDistance(touch, anchor.touches[index]) > tapTolerance);
  if (!hasMoved || !state.target) {
    return { ...state, touches, hasMoved };
  }
  const pose = constrainPose(getMovedPose(anchor, touches));
  return { ...state, touches, hasMoved, target: { ...state.target, pose } };
}
