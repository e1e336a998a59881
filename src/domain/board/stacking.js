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
