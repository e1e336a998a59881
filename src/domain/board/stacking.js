import { getMagnetBounds } from "./geometry";

/** A move that covers at most this much more of an already covered magnet keeps its layer. */
const MAX_COVERED_FRACTION_GAIN = 0.25;

/** Sorts from back to front. Sync can produce equal `z` values, which the id then orders. */
export function compareStackOrder(first, second) {
  "worklet";
  return first.z - second.z || (first.magnetId < second.magnetId ? -1 : 1);
}

export function getFrontZ(entries) {
  return Math.max(-1, ...entries.map(({ transform }) => transform.z)) + 1;
}

export function getBackZ(entries) {
  return Math.min(...entries.map(({ transform }) => transform.z)) - 1;
}

function getOverlapLength(center, length, otherCenter, otherLength) {
  const overlap = (length + otherLength) / 2 - Math.abs(center - otherCenter);
  return Math.max(0, Math.min(overlap, length, otherLength));
}

function getCoveredFraction(bounds, cover) {
  const width = getOverlapLength(bounds.x, bounds.width, cover.x, cover.width);
  const height = getOverlapLength(bounds.y, bounds.height, cover.y, cover.height);
  return (width * height) / (bounds.width * bounds.height);
}

/** Returns the `z` of an entry released at `pose`: in front when it is dropped on another magnet. */
export function getDropZ(entries, { magnet, transform }, pose) {
  const startBounds = getMagnetBounds(magnet.aspectRatio, transform);
  const endBounds = getMagnetBounds(magnet.aspectRatio, { ...transform, ...pose });
  const isDroppedOn = (other) => {
    const cover = getMagnetBounds(other.magnet.aspectRatio, other.transform);
    const startFraction = getCoveredFraction(startBounds, cover);
    const maxFraction = startFraction > 0 ? startFraction + MAX_COVERED_FRACTION_GAIN : 0;
    return getCoveredFraction(endBounds, cover) > maxFraction;
  };
  const entriesInFront = entries.filter(
    (other) => compareStackOrder(transform, other.transform) < 0,
  );
  return entriesInFront.some(isDroppedOn) ? getFrontZ(entries) : transform.z;
}
