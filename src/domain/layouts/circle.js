import sumBy from "lodash/sumBy";
import times from "lodash/times";
import { fitSize } from "@/utils/fitSize";
import { createBox, getRemainingLimit, growBoxes } from "./boxSpacing";
import { arrangeGrid } from "./grid";
import {
  AREA_HEIGHT,
  AREA_WIDTH,
  clampLongEdge,
  findLargestSize,
  MIN_LONG_EDGE,
} from "./layoutArea";

// The rings are built around the origin with an outer radius of 1, then scaled to the area.
// `spacing` is the least distance between neighbours on a ring.

/** Up to this many magnets form one ring with an empty centre. */
const MAX_HOLLOW_RING_COUNT = 7;
const MAX_SINGLE_RING_COUNT = 16;
const MAX_SPACING = 2;
/** Rings are further apart than neighbours are, so that each ring is distinct. */
const RING_PITCH_RATIO = 1.28;
const MAX_SIZE_RATIO = 0.82;
const SPACE_FILL_RATIO = 0.96;
const CENTER_FILL_RATIO = 0.85;

/** Returns the rings `{ radius, capacity }`, outermost first. */
function listRings(spacing, maxRingCount) {
  const pitch = spacing * RING_PITCH_RATIO;
  return times(Math.min(maxRingCount, Math.floor(1 / pitch) + 1), (ringIndex) => {
    const radius = 1 - ringIndex * pitch;
    return radius < spacing / 2
      ? { radius: 0, capacity: 1 }
      : { radius, capacity: Math.floor(Math.PI / Math.asin(spacing / (2 * radius))) };
  });
}

function fillRings(rings, items) {
  const remainingItems = [...items];
  return rings.flatMap(({ radius, capacity }) =>
    remainingItems.splice(0, capacity).map((item, index, ringItems) => {
      const angle = (2 * Math.PI * index) / ringItems.length;
      return createBox(item, { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) });
    }),
  );
}

/** Returns the outer radius at which `box` reaches the edge of the area. */
function getMaxRadius({ x, y, width, height }, size) {
  return Math.min(
    AREA_WIDTH / (2 * Math.abs(x) + width * size),
    AREA_HEIGHT / (2 * Math.abs(y) + height * size),
    (AREA_WIDTH - MIN_LONG_EDGE) / (2 * Math.abs(x)),
  );
}

function arrangeRings(items) {
  const maxRingCount = items.length <= MAX_SINGLE_RING_COUNT ? 1 : Infinity;
  const spacing = findLargestSize(
    MAX_SPACING,
    (size) => sumBy(listRings(size, maxRingCount), "capacity") >= items.length,
  );
  const boxes = fillRings(listRings(spacing, maxRingCount), items);
  const sizes = growBoxes(boxes, spacing * MAX_SIZE_RATIO).map((size) => size * SPACE_FILL_RATIO);
  const radius = Math.min(...boxes.map((box, index) => getMaxRadius(box, sizes[index])));

  return boxes.map(({ item, x, y, elongation }, index) => ({
    item,
    x: AREA_WIDTH / 2 + x * radius,
    y: AREA_HEIGHT / 2 + y * radius,
    longEdge: clampLongEdge(sizes[index] * elongation * radius),
  }));
}

/** Returns the slot of `item` at the centre, as large as the space inside `ringSlots` allows. */
function createCenterSlot(item, ringSlots) {
  const center = { x: AREA_WIDTH / 2, y: AREA_HEIGHT / 2 };
  const box = { ...center, ...fitSize(item.aspectRatio, 1) };
  const limits = ringSlots.map((slot) =>
    getRemainingLimit(box, { ...slot, ...fitSize(slot.item.aspectRatio, 1), size: slot.longEdge }),
  );
  return { item, ...center, longEdge: clampLongEdge(Math.min(...limits) * CENTER_FILL_RATIO) };
}

/**
 * One ring, clockwise from the top. A wide ring has the first of `items` at its centre, and a
 * crowded one becomes concentric rings.
 */
export function arrangeCircle(items) {
  if (items.length === 1) {
    return arrangeGrid(items);
  }
  if (items.length <= MAX_HOLLOW_RING_COUNT || items.length > MAX_SINGLE_RING_COUNT) {
    return arrangeRings(items);
  }
  const [centerItem, ...ringItems] = items;
  const ringSlots = arrangeRings(ringItems);
  return [createCenterSlot(centerItem, ringSlots), ...ringSlots];
}
