import { resamplePolygon } from "@/utils/geometry/polygon";
import { createCamera } from "../scenes/camera";
import { layOutMagnets } from "../scenes/layOutMagnets";
import { createRandom } from "../scenes/random";
import { createRectangle } from "../scenes/shapes";

const OUTLINE_POINT_COUNT = 600;
const DEFAULT_OPTIONS = {
  seed: 1,
  width: 2048,
  height: 1536,
  focalLength35mm: 26,
  tiltDegrees: 0,
  tiltAxisDegrees: 0,
  fillRatio: 0.7,
  gapMm: 10,
  thicknessMm: 0,
  noisePx: 0.5,
};

/**
 * The ground truth of createScene without its picture, for tests of geometry alone. Each magnet
 * also has a `measuredOutline`: dense, and off by up to `noisePx`.
 */
export function projectMagnets(overrides) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const { seed, width, height, focalLength35mm, noisePx } = options;
  const random = createRandom(seed);
  const layout = layOutMagnets(options, random);
  const surfacePoints = layout.flatMap((magnet) => magnet.positionRing(magnet.frontalRings[0]));
  const projectPoint = createCamera(surfacePoints, options);
  const getNoise = () => random.getNumber(-noisePx, noisePx);

  const magnets = layout.map(({ positionRing, frontalRings, widthMm, heightMm }) => {
    const projectRing = (ring) => positionRing(ring).map((point) => projectPoint(point, 0));
    const outline = projectRing(frontalRings[0]);
    const samples = resamplePolygon(outline, OUTLINE_POINT_COUNT);
    return {
      outline,
      frontalRings,
      corners: projectRing(createRectangle(widthMm, heightMm)),
      aspectRatio: widthMm / heightMm,
      measuredOutline: samples.map(({ x, y }) => ({ x: x + getNoise(), y: y + getNoise() })),
    };
  });
  return { width, height, focalLength35mm, magnets };
}
