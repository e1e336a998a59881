import { createRays, snapRing } from "./snapRing";

const NOISE_DEVIATIONS = 10;

/** Moves `ring` to the strongest edge within `searchRadiusPixels`, with sub-pixel precision. */
export function snapToNearestEdge(
  ring,
  readProfile,
  { searchRadiusPixels, stepPenalty, ...rayLayout },
) {
  const rays = createRays(ring, rayLayout);
  const scoreRows = rays.map((ray) => {
    const { edges } = readProfile(ray, -searchRadiusPixels, searchRadiusPixels);
    const fullScale = Math.max(...edges) + NOISE_DEVIATIONS;
    return edges.map((edge) => edge / fullScale);
  });
  return snapRing(rays, scoreRows, -searchRadiusPixels, stepPenalty);
}
