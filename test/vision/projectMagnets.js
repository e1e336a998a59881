import { resamplePolygon } from "@/utils/geometry/polygon";
import { createRandom } from "../scenes/random";
import { createSceneGeometry, getGroundTruth } from "../scenes/sceneGeometry";

const OUTLINE_POINT_COUNT = 600;
const NOISE_PX = 0.5;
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
};

/**
 * The ground truth of createScene without its picture, for tests of geometry alone. Each magnet
 * also has a `measuredOutline`: dense, and off by up to NOISE_PX.
 */
export function projectMagnets(overrides) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const { seed, width, height, focalLength35mm } = options;
  const random = createRandom(seed);
  const getNoise = () => random.getNumber(-NOISE_PX, NOISE_PX);
  const addNoise = ({ x, y }) => ({ x: x + getNoise(), y: y + getNoise() });
  const trueMagnets = createSceneGeometry(options, random).magnets.map(getGroundTruth);
  const magnets = trueMagnets.map((magnet) => ({
    ...magnet,
    measuredOutline: resamplePolygon(magnet.outline, OUTLINE_POINT_COUNT).map(addNoise),
  }));
  return { width, height, focalLength35mm, magnets };
}
