import sharp from "sharp";
import { drawScene } from "./drawScene";
import { createRandom } from "./random";
import { createSceneGeometry, getGroundTruth } from "./sceneGeometry";
import { renderSurface } from "./surfaces";

const JPEG_QUALITY = 90;

const DEFAULT_OPTIONS = {
  seed: 1,
  width: 1024,
  height: 768,
  /** One of SURFACE_NAMES. */
  surface: "white",
  /**
   * A count, or a list of `{ shape, widthMm, heightMm, rotationDegrees, color, borderColor }` in
   * which every key is optional. `shape` is a key of SHAPE_FACTORIES.
   */
  magnets: 1,
  gapMm: 10,
  thicknessMm: 2,
  shadowOpacity: 0.35,
  focalLength35mm: 26,
  tiltDegrees: 0,
  /** The direction of the axis that the surface is tilted about; 0 is horizontal. */
  tiltAxisDegrees: 0,
  /** The fraction of the frame that the magnets may span. Above 1 the frame cuts them. */
  fillRatio: 0.7,
  /** Any of "tableEdge", "doorEdge" and "handle". */
  clutter: [],
};

/**
 * Renders a photo of magnets with exact ground truth. Equal options give an equal scene.
 *
 * Returns `{ jpeg, width, height, focalLength35mm, magnets }`. Each magnet has its face's `outline`
 * and `holes` and the `corners` of the face's box, in pixels from the photo's top left corner, the
 * box's true `aspectRatio`, and `frontalRings`: the outline and holes in millimetres.
 */
export async function createScene(overrides = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const { seed, width, height, focalLength35mm } = options;
  const random = createRandom(seed);

  const { magnets, projectPoint } = createSceneGeometry(options, random);

  const pixelsPerMm = projectPoint({ x: 1, y: 0 }, 0).x - width / 2;
  const svg = drawScene(magnets, { ...options, pixelsPerMm }, random);
  const surfacePixels = await renderSurface(options, random);
  const jpeg = await sharp(surfacePixels, { raw: { width, height, channels: 3 } })
    .composite([{ input: Buffer.from(svg) }])
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { jpeg, width, height, focalLength35mm, magnets: magnets.map(getGroundTruth) };
}
