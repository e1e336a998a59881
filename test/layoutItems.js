import times from "lodash/times";
import { getMagnetBounds } from "@/domain/board/geometry";

const ASPECT_RATIOS = [1, 1.5, 0.7, 4, 1.1, 0.25, 2, 0.8];

export function getMonthDate(monthIndex) {
  return new Date(Date.UTC(1995, monthIndex, 15)).toISOString().slice(0, 10);
}

/** Returns layout items of mixed shapes. `getFields(index)` overrides an item's fields. */
export function createLayoutItems(itemCount, getFields = () => ({})) {
  return times(itemCount, (index) => ({
    magnetId: `magnet-${index}`,
    aspectRatio: ASPECT_RATIOS[index % ASPECT_RATIOS.length],
    scale: 1,
    place: `Place ${index}`,
    purchaseDate: getMonthDate(index),
    ...getFields(index),
  }));
}

export function listBounds(items, transforms) {
  return transforms.map((transform, index) => getMagnetBounds(items[index].aspectRatio, transform));
}

export function findOverlappingBounds(allBounds) {
  const isOverlapping = (first, second) =>
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height;
  return allBounds.filter((bounds, index) =>
    allBounds.slice(0, index).some((other) => isOverlapping(bounds, other)),
  );
}
