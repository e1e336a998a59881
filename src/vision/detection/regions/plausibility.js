import { meetsMinimums } from "./meetsMinimums";

const MIN_AREA_RATIO = 0.0012;
const FRAME_CORNER_PIXELS = 16;

// Minimum values of a region's measures.
const ANY_MAGNET = { support: 0.6, compactness: 0.1, content: 4 };
const DETAILED_MAGNET = { content: 10 };
const PLAIN_MAGNET = { support: 0.85, compactness: 0.6 };
const MAGNET_ON_FRAME = { support: 0.85, compactness: 0.35, isolation: 0.7 };
const MINOR_MAGNET = {
  support: 0.9,
  compactness: 0.3,
  solidity: 0.7,
  content: 14,
  isolation: 0.85,
};
const MAX_FRAME_FRACTION = 0.35;

const MINOR_TO_PHOTO_AREA_RATIO = 0.004;
const MINOR_TO_LARGEST_AREA_RATIO = 0.15;
const MIN_TO_LARGEST_AREA_RATIO = 0.02;

function coversFrameCorner({ ring }, { width, height }) {
  return ring.some(
    ({ x, y }) => Math.min(x, width - x) + Math.min(y, height - y) < FRAME_CORNER_PIXELS,
  );
}

/** Tells a magnet that the frame cuts from a handle, a door edge or the floor beyond a table. */
function isPlausibleOnFrame(region, size) {
  return (
    region.frameFraction < MAX_FRAME_FRACTION &&
    meetsMinimums(region, MAGNET_ON_FRAME) &&
    !coversFrameCorner(region, size)
  );
}

export function hasMagnetSize({ area }, { width, height }) {
  return area > MIN_AREA_RATIO * width * height;
}

export function isPlausibleMagnet(region, size) {
  return (
    hasMagnetSize(region, size) &&
    meetsMinimums(region, ANY_MAGNET) &&
    (meetsMinimums(region, DETAILED_MAGNET) || meetsMinimums(region, PLAIN_MAGNET)) &&
    (region.frameFraction === 0 || isPlausibleOnFrame(region, size))
  );
}

/** A region that is small, relative to the photo or to the largest, must meet MINOR_MAGNET. */
export function removeClutter(regions, { width, height }) {
  const largestArea = Math.max(...regions.map(({ area }) => area));
  const minorArea = Math.max(
    MINOR_TO_LARGEST_AREA_RATIO * largestArea,
    MINOR_TO_PHOTO_AREA_RATIO * width * height,
  );
  return regions
    .filter(({ area }) => area > MIN_TO_LARGEST_AREA_RATIO * largestArea)
    .filter(
      (region) =>
        region.area > minorArea ||
        (region.frameFraction === 0 && meetsMinimums(region, MINOR_MAGNET)),
    );
}
