import { format, resolveConfig } from "prettier";
import sharp from "sharp";
import { addPoints } from "@/utils/geometry/point";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { getRectangleCorners } from "@/utils/geometry/quad";
import { normalizePoints } from "@/vision/photoCoordinates";
import { encodeRings } from "@/vision/ringEncoding";
import { loadNodeOpenCv } from "../../test/nodeOpenCv";
import { getCutoutPath } from "./cutouts";
import { ORIGINAL_SIZE } from "./photoScenes";

export const GEOMETRY_PATH = "dev/samples/magnetGeometry.json";

const MIN_OPAQUE_ALPHA = 128;
const MIN_HOLE_AREA_PIXELS = 12;
const ALIASING_TOLERANCE_PIXELS = 0.95;

/** Returns the outline and holes of the alpha channel of `image`, as pixel indexes plus `offset`. */
async function traceShape(cv, image, offset) {
  const { width, height } = await image.metadata();
  const alpha = await image.extractChannel("alpha").raw().toBuffer();
  return cv.runInScope(() => {
    const mask = cv.createMatrix(
      { width, height, channelCount: 1, depth: "uint8" },
      alpha.map((value) => (value >= MIN_OPAQUE_ALPHA ? 255 : 0)),
    );
    const contours = cv.findContours(mask);
    if (contours.length !== 1) {
      throw new RangeError(`image must have one opaque region, found ${contours.length}`);
    }
    const holes = cv
      .findContours(cv.subtractMatrices(cv.fillPolygons(mask, contours), mask))
      .filter((hole) => getPolygonArea(hole) >= MIN_HOLE_AREA_PIXELS);
    const convertRing = (ring) =>
      cv.simplifyPolygon(ring, ALIASING_TOLERANCE_PIXELS).map((point) => addPoints(point, offset));
    return { outline: convertRing(contours[0]), holes: holes.map(convertRing) };
  });
}

async function measureGeometry(cv, id) {
  const cutout = sharp(getCutoutPath(id));
  const { width, height } = await cutout.metadata();
  const x = (ORIGINAL_SIZE.width - width) / 2;
  const y = (ORIGINAL_SIZE.height - height) / 2;
  const firstPixelCenter = { x: x + 0.5, y: y + 0.5 };
  const shape = await traceShape(cv, cutout, firstPixelCenter);
  return {
    aspectRatio: width / height,
    cropQuad: normalizePoints(getRectangleCorners({ x, y, width, height }), ORIGINAL_SIZE),
    rings: cv.runInScope(() => encodeRings(cv, shape, ORIGINAL_SIZE)),
  };
}

/** Serialises, by magnet id, where each cutout lies in its original. */
export async function createGeometryJson(magnetIds) {
  const cv = await loadNodeOpenCv();
  const geometries = {};
  for (const id of magnetIds) {
    geometries[id] = await measureGeometry(cv, id);
  }
  const options = await resolveConfig(GEOMETRY_PATH);
  return format(JSON.stringify(geometries), { ...options, filepath: GEOMETRY_PATH });
}
