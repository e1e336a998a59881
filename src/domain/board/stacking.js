/** Sorts from back to front. Sync can produce equal `z` values, which the id then orders. */
export function compareStackOrder(first, second) {
  "worklet";
  return first.z - second.z || (first.magnetId < second.magnetId ? -1 : 1);
}

export function getFrontZ(transforms) {
  return Math.max(-1, ...transforms.map(({ z }) => z)) + 1;
}

export function getBackZ(transforms) {
  return Math.min(...transforms.map(({ z }) => z)) - 1;
}
