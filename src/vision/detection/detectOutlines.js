import clamp from "lodash/clamp";
import { getBoundingBox } from "@/utils/geometry/polygon";
import { getFrameBox, getUnionBox, intersectBoxes, padBox, roundBox } from "./box";
import { gatherEvidence } from "./evidence/gatherEvidence";
import { createProfileReader } from "./outline/createProfileReader";
import { traceMagnet } from "./outline/traceMagnet";
import { findRegions } from "./regions/findRegions";

// No step of tracing looks farther than this outside a coarse ring.
const TRACING_MARGIN_PIXELS = 128;

/** Converts the rings of a coarse region from working pixels to those of the photo. */
function convertRegionToPhoto({ ring, holes, isConvex, printRing }, scale) {
  const convertRing = (points) => points.map(({ x, y }) => ({ x: x / scale.x, y: y / scale.y }));
  return {
    ring: convertRing(ring),
    holes: holes.map(convertRing),
    isConvex,
    printRing: printRing && convertRing(printRing),
  };
}

/** Reads `image` around `regions` at full resolution, and `evidence` at the working `scale`. */
function createPhotoReader(cv, { image, regions, evidence, scale }) {
  const ringBounds = getUnionBox(regions.map(({ ring }) => getBoundingBox(ring)));
  const box = intersectBoxes(
    padBox(roundBox(ringBounds), TRACING_MARGIN_PIXELS),
    getFrameBox(image),
  );
  return {
    scale: Math.min(scale.x, scale.y),
    readProfile: createProfileReader(cv, image, box, evidence),
    readColor: evidence.readColor,
    convertToWorkingRay: ({ point, normal }) => ({
      point: { x: point.x * scale.x, y: point.y * scale.y },
      normal,
    }),
  };
}

/** Clamps a ring found in the crop `bounds` to that crop, and moves it to the photo's origin. */
function moveToPhoto(ring, { x: left = 0, y: top = 0, width, height }) {
  return ring.map(({ x, y }) => ({
    x: left + clamp(x, 0, width),
    y: top + clamp(y, 0, height),
  }));
}

/**
 * Resolves to `{ outline, holes }` for the face of each magnet in the RGB `image`, as dense
 * clockwise polygons in pixels from its top left corner. `region`, a rectangle of whole pixels,
 * limits the search. `checkpoint` is awaited between steps, and cancels by rejecting.
 */
export function detectOutlines(cv, image, { region, checkpoint }) {
  return cv.runInAsyncScope(async () => {
    const searchImage = region ? cv.cropMatrix(image, region) : image;
    const evidence = await gatherEvidence(cv, searchImage, checkpoint);
    if (!evidence) return [];

    const coarseRegions = await findRegions(cv, evidence, checkpoint);
    if (coarseRegions.length === 0) return [];

    await checkpoint();
    const scale = {
      x: evidence.width / searchImage.width,
      y: evidence.height / searchImage.height,
    };
    const regions = coarseRegions.map((coarseRegion) => convertRegionToPhoto(coarseRegion, scale));
    const photoReader = createPhotoReader(cv, { image: searchImage, regions, evidence, scale });
    const positionRing = (ring) => moveToPhoto(ring, region ?? image);

    const detections = [];
    for (const magnetRegion of regions) {
      await checkpoint();
      const magnet = await traceMagnet(magnetRegion, photoReader, checkpoint);
      detections.push({
        outline: positionRing(magnet.outline),
        holes: magnet.holes.map(positionRing),
      });
    }
    return detections;
  });
}
