"worklet";

// Points and 2D vectors are `{ x, y }`, with y pointing down.

export const ORIGIN = { x: 0, y: 0 };

export function addPoints(first, second) {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first, second) {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scalePoint({ x, y }, factor) {
  return { x: x * factor, y: y * factor };
}

export function getDistance(first, second) {
  const x = first.x - second.x;
  const y = first.y - second.y;
  // Math.hypot guards against overflow, which makes it several times slower.
  return Math.sqrt(x * x + y * y);
}

export function interpolatePoints(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Rotates about the origin. A positive `angle`, in radians, is clockwise on screen. */
export function rotatePoint({ x, y }, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Twice the area of the triangle: positive when its vertices run clockwise on screen. */
export function getCrossProduct(origin, first, second) {
  return (
    (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
  );
}

export function getMeanPoint(points) {
  let sumX = 0;
  let sumY = 0;
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
  }
  return { x: sumX / points.length, y: sumY / points.length };
}

/** The distance of a point from the nearest side of a rectangle at the origin; negative outside. */
export function getBorderDistance({ x, y }, { width, height }) {
  return Math.min(x, y, width - x, height - y);
}
