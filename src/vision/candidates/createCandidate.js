import range from "lodash/range";
import { getBorderDistance } from "@/utils/geometry/point";
import { scaleQuad } from "@/utils/geometry/quad";
import { frameMagnet } from "../perspective/frameMagnet";
import { normalizePoints } from "../photoCoordinates";
import { completeCropOptions } from "../cropOptions";
import { decodeRings, encodeRings } from "../ringEncoding";

const CLIP_SCALES = range(1, 5, 0.02);
const FRAME_TOLERANCE_PX = 0.5;

/** The smallest factor by which `corners` must shrink to lie inside the photo. */
function findClipScale(corners, photoSize) {
  const isInsidePhoto = (corner) => getBorderDistance(corner, photoSize) > -FRAME_TOLERANCE_PX;
  return CLIP_SCALES.find((scale) => scaleQuad(corners, 1 / scale).every(isInsidePhoto));
}

/** `shape` is `{ outline, holes, quad }` in pixels. `quad` and `planePose` may be null. */
export function createCandidate(cv, shape, planePose, photo) {
  const { outline, corners, aspectRatio } = frameMagnet(shape, planePose, photo);
  const rings = encodeRings(cv, { outline, holes: shape.holes }, photo);
  const clipScale = findClipScale(corners, photo) ?? CLIP_SCALES.at(-1);
  return {
    outline: normalizePoints(decodeRings(rings, photo)[0], photo),
    cropQuad: normalizePoints(scaleQuad(corners, 1 / clipScale), photo),
    cropOptions: completeCropOptions({
      rectifiedAspectRatio: aspectRatio,
      focalLength35mm: photo.focalLength35mm,
      rings,
      planePose,
      clipScale,
    }),
  };
}
