const CURVE_POINT_COUNT = 180;
const CORNER_POINT_COUNT = 12;
const CORNER_RADIUS_RATIO = 0.12;
const CORNER_SIGNS = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** Returns the corners, clockwise from top left, of a rectangle centred on the origin. */
export function createRectangle(width, height) {
  return CORNER_SIGNS.map(({ x, y }) => ({ x: (x * width) / 2, y: (y * height) / 2 }));
}

/** Returns an ellipse centred on the origin, with each radius scaled by `getScale(radians)`. */
export function createEllipse(width, height, getScale = () => 1) {
  return Array.from({ length: CURVE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CURVE_POINT_COUNT;
    const scale = getScale(angle) / 2;
    return { x: width * scale * Math.cos(angle), y: height * scale * Math.sin(angle) };
  });
}

export function translateRing(ring, offset) {
  return ring.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
}

function createRoundedRectangle(width, height) {
  const radius = CORNER_RADIUS_RATIO * Math.min(width, height);
  return createRectangle(width - 2 * radius, height - 2 * radius).flatMap(({ x, y }, cornerIndex) =>
    Array.from({ length: CORNER_POINT_COUNT + 1 }, (_, index) => {
      const angle = (Math.PI / 2) * (2 + cornerIndex + index / CORNER_POINT_COUNT);
      return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
    }),
  );
}

function createWavyPlaque(width, height) {
  return createEllipse(width, height, (angle) => {
    const superellipseRadius = (Math.cos(angle) ** 8 + Math.sin(angle) ** 8) ** (-1 / 8);
    return superellipseRadius * (0.97 + 0.03 * Math.cos(16 * angle));
  });
}

function createIrregularRing(width, height, random) {
  const phase = random.getNumber(0, 2 * Math.PI);
  const getScale = (angle) =>
    0.8 + 0.12 * Math.sin(5 * angle + phase) + 0.08 * Math.sin(3 * angle - phase);
  return createEllipse(width, height, getScale);
}

/** Each factory takes `(width, height, random)` and returns the outline followed by its holes. */
export const SHAPE_FACTORIES = {
  rectangle: (width, height) => [createRectangle(width, height)],
  disc: (width) => [createEllipse(width, width)],
  roundedRectangle: (width, height) => [createRoundedRectangle(width, height)],
  irregular: (width, height, random) => [createIrregularRing(width, height, random)],
  oval: (width, height) => [createEllipse(width, height)],
  perforated: (width, height, random) => [
    createIrregularRing(width, height, random),
    createEllipse(0.3 * width, 0.3 * height),
  ],
  wavyPlaque: (width, height) => [createWavyPlaque(width, height)],
  trapezoid: (width, height) => [
    createRectangle(width, height).map(({ x, y }) => ({ x: y < 0 ? 0.65 * x : x, y })),
  ],
};
