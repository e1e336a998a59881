// The shapes that follow the finger while the user marks an area. They run on the UI thread.

export const CORNER_COUNT = 4;

/** With four corners marked already, `corner` replaces the last. */
export function appendCorner(corners, corner) {
  "worklet";
  return [...corners.slice(0, CORNER_COUNT - 1), corner];
}

/** Joins `corners` without crossing, whichever order they were marked in. */
export function getCornerPolygon(corners) {
  "worklet";
  const centerX = corners.reduce((total, { x }) => total + x, 0) / corners.length;
  const centerY = corners.reduce((total, { y }) => total + y, 0) / corners.length;
  const getAngle = ({ x, y }) => Math.atan2(y - centerY, x - centerX);
  return [...corners].sort((first, second) => getAngle(first) - getAngle(second));
}

/** The rectangle on a diagonal, or no points for an empty diagonal. */
export function getRectanglePolygon([start, end]) {
  "worklet";
  return start ? [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }] : [];
}
