import { createRays, snapRing } from "./snapRing";

const NOISE_DEVIATIONS = 10;

/** Moves `ring` to the strongest edge within `reachPixels`, with sub-pixel precision. */
export function snapToNearestEdge(ring, readProfile, { reachPixels, stepPenalty, ...rayLayout }) {
  const rays = createRays(ring, rayLayout);
  const scoreRows = rays.map((ray) => {
    const { edges } = readProfile(ray, -reachPixels, reachPixels);
    const fullScale = Math.max(...edges) + NOISE_DEVIATIONS;
    return edges.map((edge) => edge / fullScale);
  });
  return snapRing(rays, scoreRows, -reachPixels, stepPenalty);
}
