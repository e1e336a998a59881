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
