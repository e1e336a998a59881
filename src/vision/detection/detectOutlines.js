import { gatherEvidence } from "./evidence/gatherEvidence";
import { createProfileReader } from "./outline/createProfileReader";
import { traceMagnet } from "./outline/traceMagnet";
import { findRegions } from "./regions/findRegions";

/** Reads `image` at full resolution, and converts between its pixels and those of `evidence`. */
function createPhotoReader(cv, image, evidence) {
  const scaleX = evidence.width / image.width;
  const scaleY = evidence.height / image.height;
  return {
    scale: Math.min(scaleX, scaleY),
    readProfile: createProfileReader(cv, image, evidence),
    readColor: evidence.readColor,
    enlargeRing: (ring) => ring.map(({ x, y }) => ({ x: x / scaleX, y: y / scaleY })),
    shrinkRay: ({ point, normal }) => ({
      point: { x: point.x * scaleX, y: point.y * scaleY },
      normal,
    }),
  };
}

/** Clamps a ring found in the crop `bounds` to that crop, and moves it to the photo's origin. */
function moveToPhoto(ring, { x: left = 0, y: top = 0, width, height }) {
  return ring.map(({ x, y }) => ({
    x: left + Math.min(Math.max(x, 0), width),
    y: top + Math.min(Math.max(y, 0), height),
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
    await checkpoint();
    const photo = createPhotoReader(cv, searchImage, evidence);
    const positionRing = (ring) => moveToPhoto(ring, region ?? image);

    const detections = [];
    for (const { ring, holes, isConvex, printRing } of coarseRegions) {
      await checkpoint();
      const enlarged = {
        ring: photo.enlargeRing(ring),
        holes: holes.map(photo.enlargeRing),
        isConvex,
        printRing: printRing && photo.enlargeRing(printRing),
      };
      const magnet = await traceMagnet(enlarged, photo, checkpoint);
      detections.push({
        outline: positionRing(magnet.outline),
        holes: magnet.holes.map(positionRing),
      });
    }
    return detections;
  });
}
