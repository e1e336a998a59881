import { flushImage, renderSvgFile } from "./renderSvg";

export const CUTOUT_LONG_EDGE_PIXELS = 640;

// Maps alpha 204–255 to 0–255, which removes the relief filters' shadows outside the outline.
const CHANNEL_GAINS = [1, 1, 1, 5];
const CHANNEL_OFFSETS = [0, 0, 0, -4 * 255];

export const getCutoutPath = (id) => `dev/samples/cutouts/${id}.png`;

/** Renders a magnet without a shadow, cropped to the bounds of its opaque pixels. */
export async function renderMagnetCutout(id) {
  const drawing = await renderSvgFile(`magnets/${id}`);
  const magnet = await flushImage(drawing.linear(CHANNEL_GAINS, CHANNEL_OFFSETS));
  return magnet
    .trim({ background: "#00000000" })
    .resize(CUTOUT_LONG_EDGE_PIXELS, CUTOUT_LONG_EDGE_PIXELS, { fit: "inside" });
}
