const FLANK_PIXELS = 3;
// JPEG compression leaves ripples of about this relative size beside a strong edge.
const RINGING_RATIO = 0.1;

/**
 * Returns the `edges` along `ray` and their `sharpnesses`: near 1 at the peak of a sharp edge,
 * however weak, and near 0 on a shadow's slope or below `noiseDeviations`.
 */
export function readSharpness(readProfile, ray, { firstOffset, lastOffset, noiseDeviations }) {
  const { edges } = readProfile(ray, firstOffset - FLANK_PIXELS, lastOffset + FLANK_PIXELS);
  const noise = noiseDeviations + RINGING_RATIO * Math.max(...edges);
  const sharpnesses = new Array(lastOffset - firstOffset + 1);
  for (let index = 0; index < sharpnesses.length; index += 1) {
    const edge = edges[index + FLANK_PIXELS];
    const flank = (edges[index] + edges[index + 2 * FLANK_PIXELS]) / 2;
    sharpnesses[index] = edge > flank ? (edge - flank) / (edge + noise) : 0;
  }
  return { edges: edges.slice(FLANK_PIXELS, -FLANK_PIXELS), sharpnesses };
}
