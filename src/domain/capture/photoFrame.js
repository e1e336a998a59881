import { fitSize } from "@/utils/fitSize";
import { getBorderDistance } from "@/utils/geometry/point";
import { getBoundingBox } from "@/utils/geometry/polygon";

// A photo point runs from 0 to 1 across the photo. A stage point is in the layout units of the
// view that shows the photo. A frame, `{ x, y, width, height }`, is the photo's box on that stage.

const ZOOM_PADDING = 44;
const MIN_HANDLE_MARGIN = 24;
const MAX_POINTS_PER_PIXEL = 4;
const MIN_ZOOM_GAIN = 1.5;

export function convertToStagePoint({ x, y }, frame) {
  "worklet";
  return { x: frame.x + x * frame.width, y: frame.y + y * frame.height };
}

/** A stage point outside the photo gives the nearest point on its border. */
export function convertToPhotoPoint({ x, y }, frame) {
  "worklet";
  return {
    x: Math.min(1, Math.max(0, (x - frame.x) / frame.width)),
    y: Math.min(1, Math.max(0, (y - frame.y) / frame.height)),
  };
}

/** The SVG path of the closed polygon through `photoPoints`. */
export function getPolygonPath(photoPoints, frame) {
  "worklet";
  const vertices = photoPoints.map((photoPoint) => {
    const { x, y } = convertToStagePoint(photoPoint, frame);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${vertices.join("L")}Z`;
}

/** The frame that shows the whole photo, centred. */
export function getContainedFrame(photo, stageSize) {
  const { width, height } = fitSize(photo.width / photo.height, stageSize.width, stageSize.height);
  return { x: (stageSize.width - width) / 2, y: (stageSize.height - height) / 2, width, height };
}

/** The frame that centres `quad` and leaves room around it to drag its corners outwards. */
export function getZoomedFrame(photo, stageSize, quad) {
  const box = getBoundingBox(quad);
  const pointsPerPixel = Math.min(
    (stageSize.width - 2 * ZOOM_PADDING) / (box.width * photo.width),
    (stageSize.height - 2 * ZOOM_PADDING) / (box.height * photo.height),
    MAX_POINTS_PER_PIXEL,
  );
  const width = photo.width * pointsPerPixel;
  const height = photo.height * pointsPerPixel;
  return {
    x: stageSize.width / 2 - (box.x + box.width / 2) * width,
    y: stageSize.height / 2 - (box.y + box.height / 2) * height,
    width,
    height,
  };
}

/** Whether `frame` shows `quad` large enough, with each corner clear of the stage's edges. */
export function isQuadInView(photo, stageSize, quad, frame) {
  const hasMargin = (corner) =>
    getBorderDistance(convertToStagePoint(corner, frame), stageSize) >= MIN_HANDLE_MARGIN;
  const zoomGain = getZoomedFrame(photo, stageSize, quad).width / frame.width;
  return zoomGain < MIN_ZOOM_GAIN && quad.every(hasMargin);
}
