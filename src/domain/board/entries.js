import orderBy from "lodash/orderBy";
import { compareStackOrder } from "./stacking";

/**
 * Returns the `{ magnet, transform }` pairs of a board from back to front. A transform whose magnet
 * is not in `magnetsById` is left out.
 */
export function listEntries(transforms, magnetsById) {
  return transforms
    .filter(({ magnetId }) => magnetsById.has(magnetId))
    .sort(compareStackOrder)
    .map((transform) => ({ magnet: magnetsById.get(transform.magnetId), transform }));
}

export function findEntry(entries, magnetId) {
  return entries.find(({ magnet }) => magnet.id === magnetId);
}

/** Newest magnet first, as in the Library. A layout then does not depend on the one before it. */
export function sortEntriesByAge(entries) {
  return orderBy(entries, ["magnet.createdAt", "magnet.id"], ["desc", "asc"]);
}
