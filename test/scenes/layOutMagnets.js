import { rotatePoint } from "./camera";
import { SHAPE_FACTORIES, translateRing } from "./shapes";

const SHAPE_NAMES = Object.keys(SHAPE_FACTORIES);
const MAX_ROTATION_DEGREES = 12;

function createMagnet(overrides, index, random) {
  const {
    shape = SHAPE_NAMES[index % SHAPE_NAMES.length],
    widthMm = random.getNumber(50, 75),
    heightMm = shape === "disc" ? widthMm : random.getNumber(45, 70),
    rotationDegrees = random.getNumber(-MAX_ROTATION_DEGREES, MAX_ROTATION_DEGREES),
  } = overrides;
  const frontalRings = SHAPE_FACTORIES[shape](widthMm, heightMm, random);
  return { ...overrides, shape, widthMm, heightMm, rotationDegrees, frontalRings };
}

function getExtentMm({ frontalRings: [outline], rotationDegrees }, axis) {
  const distances = outline.map((point) => Math.abs(rotatePoint(point, rotationDegrees)[axis]));
  return 2 * Math.max(...distances);
}

/**
 * Arranges the magnets in reading order on a grid centred on the origin. Each magnet's
 * `positionRing` maps a ring from its front view to the surface, both in millimetres.
 */
export function layOutMagnets({ magnets, gapMm }, random) {
  const overridesList = Array.isArray(magnets) ? magnets : Array(magnets).fill({});
  const items = overridesList.map((overrides, index) => createMagnet(overrides, index, random));
  const columnCount = Math.ceil(Math.sqrt(items.length));
  const rowCount = Math.ceil(items.length / columnCount);
  const getPitchMm = (axis) => gapMm + Math.max(...items.map((item) => getExtentMm(item, axis)));
  return items.map((item, index) => {
    const center = {
      x: getPitchMm("x") * ((index % columnCount) - (columnCount - 1) / 2),
      y: getPitchMm("y") * (Math.floor(index / columnCount) - (rowCount - 1) / 2),
    };
    const rotateRing = (ring) => ring.map((point) => rotatePoint(point, item.rotationDegrees));
    return { ...item, positionRing: (ring) => translateRing(rotateRing(ring), center) };
  });
}
