import maxBy from "lodash/maxBy";
import sortBy from "lodash/sortBy";
import times from "lodash/times";
import { CANVAS_MARGIN, UNIT_LONG_EDGE } from "@/constants/canvas";
import { computeLayout } from "@/domain/layouts";
import { CANVAS_HEIGHT, clampScale, createPose, getMagnetBounds } from "./geometry";
import { getFrontZ } from "./stacking";

const SAMPLE_COLUMN_COUNT = 37;
const SAMPLE_ROW_COUNT = 49;
const MAX_INITIAL_SCALE = 1.5;
/** The number of magnets that a board holds at scale 1 with space left between them. */
const UNIT_SCALE_CAPACITY = 10;
/** A magnet shrinks to this fraction of its preferred scale before it overlaps another. */
const MIN_SHRINK_RATIO = 0.3;
const GAP_FILL_RATIO = 0.94;

/** A sample's `clearance` is half the edge of the largest free square around it. */
function createSamples() {
  const samples = times(SAMPLE_COLUMN_COUNT * SAMPLE_ROW_COUNT, (index) => {
    const x = ((index % SAMPLE_COLUMN_COUNT) + 0.5) / SAMPLE_COLUMN_COUNT;
    const y = (Math.floor(index / SAMPLE_COLUMN_COUNT) + 0.5) / SAMPLE_ROW_COUNT;
    const clearanceX = Math.min(x, 1 - x) - CANVAS_MARGIN;
    const clearanceY = (Math.min(y, 1 - y) - CANVAS_MARGIN) * CANVAS_HEIGHT;
    return { x, y: y * CANVAS_HEIGHT, clearance: Math.min(clearanceX, clearanceY) };
  });
  // Among samples of equal clearance, the one nearest the centre is found first.
  return sortBy(samples, ({ x, y }) => Math.hypot(x - 0.5, y - CANVAS_HEIGHT / 2));
}

function markOccupied(samples, { x, y, width, height }) {
  for (const sample of samples) {
    const distanceX = Math.abs(sample.x - x) - width / 2;
    const distanceY = Math.abs(sample.y - y) - height / 2;
    if (distanceX < sample.clearance && distanceY < sample.clearance) {
      sample.clearance = Math.max(distanceX, distanceY);
    }
  }
}

function findLargestGap(samples) {
  const center = maxBy(samples, ({ clearance }) => clearance);
  return { center, scale: (2 * center.clearance * GAP_FILL_RATIO) / UNIT_LONG_EDGE };
}

function positionInGaps(entries, newMagnets, preferredScale) {
  const minScale = clampScale(preferredScale * MIN_SHRINK_RATIO);
  const frontZ = getFrontZ(entries);
  let samples = createSamples();
  for (const { magnet, transform } of entries) {
    markOccupied(samples, getMagnetBounds(magnet.aspectRatio, transform));
  }

  return newMagnets.map((magnet, index) => {
    let gap = findLargestGap(samples);
    if (gap.scale < minScale) {
      // The board is full, so the remaining magnets form a new layer over it.
      samples = createSamples();
      gap = findLargestGap(samples);
    }
    const pose = createPose(gap.center, clampScale(Math.min(gap.scale, preferredScale)), 0);
    markOccupied(samples, getMagnetBounds(magnet.aspectRatio, pose));
    return { magnetId: magnet.id, ...pose, z: frontZ + index };
  });
}

function positionInGrid(magnets, preferredScale) {
  const items = magnets.map(({ id, aspectRatio }) => ({ magnetId: id, aspectRatio }));
  return computeLayout("grid", items).map((transform) => ({
    ...transform,
    scale: clampScale(Math.min(transform.scale, preferredScale)),
  }));
}

/**
 * Returns an upright transform for each of `newMagnets`: a loose grid on an empty board, otherwise
 * the largest gaps between `entries`, the `{ magnet, transform }` pairs that are already there.
 */
export function positionInFreeSpace(entries, newMagnets) {
  const magnetCount = entries.length + newMagnets.length;
  const preferredScale = Math.min(MAX_INITIAL_SCALE, Math.sqrt(UNIT_SCALE_CAPACITY / magnetCount));
  return entries.length === 0
    ? positionInGrid(newMagnets, preferredScale)
    : positionInGaps(entries, newMagnets, preferredScale);
}
