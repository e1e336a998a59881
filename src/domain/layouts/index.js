import { UNIT_LONG_EDGE } from "@/constants/canvas";
import { CANVAS_HEIGHT } from "@/domain/board/geometry";
import { arrangeCircle } from "./circle";
import { arrangeGrid } from "./grid";
import { AREA_HEIGHT, AREA_WIDTH } from "./layoutArea";
import { arrangeMosaic } from "./mosaic";
import { arrangeRowsByPlace } from "./rowsByPlace";
import { arrangeScatter } from "./scatter";
import { arrangeTimeline } from "./timeline";

const LAYOUTS = {
  grid: arrangeGrid,
  rowsByPlace: arrangeRowsByPlace,
  timeline: arrangeTimeline,
  scatter: arrangeScatter,
  circle: arrangeCircle,
  mosaic: arrangeMosaic,
};

export const LAYOUT_NAMES = Object.keys(LAYOUTS);

/**
 * Returns a transform `{ magnetId, x, y, scale, rotation, z }` for each of `items`, in their order.
 * An item is `{ magnetId, aspectRatio, scale, place, purchaseDate }`. Only "scatter" uses the
 * integer `seed`.
 */
export function computeLayout(layoutName, items, seed = 0) {
  if (!LAYOUT_NAMES.includes(layoutName)) {
    throw new RangeError(`layoutName must be one of ${LAYOUT_NAMES}, received ${layoutName}`);
  }
  if (items.length === 0) {
    return [];
  }
  const transformsByItem = new Map();
  LAYOUTS[layoutName](items, seed).forEach(({ item, x, y, longEdge, rotation = 0 }, slotIndex) =>
    transformsByItem.set(item, {
      magnetId: item.magnetId,
      x: 0.5 + (x - AREA_WIDTH / 2),
      y: 0.5 + (y - AREA_HEIGHT / 2) / CANVAS_HEIGHT,
      scale: longEdge / UNIT_LONG_EDGE,
      rotation,
      z: slotIndex,
    }),
  );
  return items.map((item) => transformsByItem.get(item));
}

/** Returns a board's `{ magnet, transform }` pairs as `layoutName` arranges them. */
export function layOutEntries(layoutName, entries, seed) {
  const items = entries.map(({ magnet: { id, aspectRatio, place, purchaseDate }, transform }) => ({
    magnetId: id,
    aspectRatio,
    scale: transform.scale,
    place,
    purchaseDate,
  }));
  const transforms = computeLayout(layoutName, items, seed);
  return entries.map(({ magnet }, index) => ({ magnet, transform: transforms[index] }));
}
