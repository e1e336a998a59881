const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_DISTANCE_MM = 30;
const DISTANCE_STEP_RATIO = 1.01;

export function rotatePoint({ x, y }, degrees) {
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function createProjection(options, distanceMm) {
  const { width, height, focalLength35mm, tiltDegrees, tiltAxisDegrees } = options;
  const focalLengthPixels = (focalLength35mm * Math.hypot(width, height)) / FULL_FRAME_DIAGONAL_MM;
  return (point, elevationMm) => {
    const aligned = rotatePoint(point, -tiltAxisDegrees);
    const tilted = rotatePoint({ x: aligned.y, y: -elevationMm }, tiltDegrees);
    const { x, y } = rotatePoint({ x: aligned.x, y: tilted.x }, tiltAxisDegrees);
    const scale = focalLengthPixels / Math.max(distanceMm + tilted.y, Number.EPSILON);
    return { x: width / 2 + x * scale, y: height / 2 + y * scale };
  };
}

/**
 * Returns `projectPoint(point, elevationMm)`, from millimetres on the surface to pixels, for a
 * pinhole camera aimed at the origin. The camera stands at the shortest distance that keeps
 * `points` within `options.fillRatio` of the frame.
 */
export function createCamera(points, options) {
  const { width, height, fillRatio, thicknessMm } = options;
  const isInFrame = ({ x, y }) =>
    Math.abs(x / width - 0.5) <= fillRatio / 2 && Math.abs(y / height - 0.5) <= fillRatio / 2;
  for (let distanceMm = MIN_DISTANCE_MM; ; distanceMm *= DISTANCE_STEP_RATIO) {
    const projectPoint = createProjection(options, distanceMm);
    if (points.every((point) => isInFrame(projectPoint(point, thicknessMm)))) return projectPoint;
  }
}
