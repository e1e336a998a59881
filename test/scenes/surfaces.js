import sharp from "sharp";

const REFERENCE_LONG_EDGE_PIXELS = 1024;
const MID_GRAY = 128;

const createGrain = (cellWidth, cellHeight, amplitude) => ({
  cellWidth,
  cellHeight,
  getGain: (noise) => 1 + amplitude * noise,
});

const createVeins = (cellWidth, cellHeight, depth) => ({
  cellWidth,
  cellHeight,
  getGain: (noise) => 1 - depth * Math.exp(-12 * Math.abs(noise)),
});

const UNEVEN_LIGHT = createGrain(500, 500, 0.06);

// A layer is smooth noise in -1..1, with cells in reference pixels, that scales the brightness.
const SURFACES = {
  white: { color: [226, 226, 222], layers: [] },
  black: { color: [36, 36, 40], layers: [createGrain(300, 300, 0.3)] },
  steel: { color: [150, 152, 156], layers: [createGrain(90, 2, 0.06), createGrain(220, 900, 0.4)] },
  wood: { color: [160, 110, 68], layers: [createGrain(60, 3, 0.1), createVeins(400, 30, 0.18)] },
  marble: { color: [196, 194, 200], layers: [createGrain(8, 8, 0.05), createVeins(120, 80, 0.2)] },
  cork: { color: [190, 134, 96], layers: [createGrain(3, 3, 0.12), createGrain(9, 9, 0.14)] },
  cloth: { color: [120, 150, 196], layers: [createGrain(2, 20, 0.07), createGrain(20, 2, 0.07)] },
};

export const SURFACE_NAMES = Object.keys(SURFACES);

function renderNoise({ cellWidth, cellHeight }, { width, height }, random) {
  const scale = Math.max(width, height) / REFERENCE_LONG_EDGE_PIXELS;
  const raw = {
    width: Math.ceil(width / (cellWidth * scale)),
    height: Math.ceil(height / (cellHeight * scale)),
    channels: 1,
  };
  const cells = new Uint8Array(raw.width * raw.height).map(() => random.getNumber(0, 256));
  return sharp(cells, { raw })
    .resize(width, height, { fit: "fill" })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Returns the surface as RGB bytes, row by row. */
export async function renderSurface({ surface, width, height }, random) {
  const { color, layers } = SURFACES[surface];
  const gains = new Float32Array(width * height).fill(1);
  for (const layer of [UNEVEN_LIGHT, createGrain(2, 2, 0.01), ...layers]) {
    const noise = await renderNoise(layer, { width, height }, random);
    const gainTable = new Float32Array(256).map((_, level) => layer.getGain(level / MID_GRAY - 1));
    for (let index = 0; index < gains.length; index += 1) gains[index] *= gainTable[noise[index]];
  }
  const pixels = new Uint8ClampedArray(3 * gains.length);
  for (let index = 0; index < gains.length; index += 1) {
    for (let channel = 0; channel < 3; channel += 1) {
      pixels[3 * index + channel] = color[channel] * gains[index];
    }
  }
  return pixels;
}
