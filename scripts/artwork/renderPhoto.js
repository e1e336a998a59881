import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import sharp from "sharp";
import { createCamera, FOCAL_LENGTH_35MM } from "./camera";
import { renderScenePlane } from "./renderScenePlane";

const PLANE_CHANNEL_COUNT = 4;
const PLANE_MARGIN_PIXELS = 2;
const WHITE_BALANCE_GAINS = [1.03, 1.015, 0.99];
const LIGHT_CENTER = { x: 0.38, y: 0.32 };
const LIGHT_FALLOFF = 0.18;
const NOISE_AMPLITUDE = 3;
const NOISE_SEED = 1;

/** The top row of a tilted photo is the farthest, so it sets the width of the visible region. */
function getVisibleBounds(camera, photoHeight) {
  const topLeft = camera.unprojectPixel(0, 0);
  const x = Math.floor(topLeft.x) - PLANE_MARGIN_PIXELS;
  const y = Math.floor(topLeft.y) - PLANE_MARGIN_PIXELS;
  const bottom = Math.ceil(camera.unprojectPixel(0, photoHeight).y) + PLANE_MARGIN_PIXELS;
  return { x, y, width: -2 * x, height: bottom - y };
}

function sampleBilinear(plane, bounds, point, channel) {
  const x = point.x - bounds.x;
  const y = point.y - bounds.y;
  const sampleRow = (row) => {
    const index = (row * bounds.width + Math.floor(x)) * PLANE_CHANNEL_COUNT + channel;
    return plane[index] * (1 - (x % 1)) + plane[index + PLANE_CHANNEL_COUNT] * (x % 1);
  };
  return sampleRow(Math.floor(y)) * (1 - (y % 1)) + sampleRow(Math.floor(y) + 1) * (y % 1);
}

/** `x` and `y` are 0–1 in the photo. */
function getIllumination(x, y) {
  return 1 - LIGHT_FALLOFF * ((x - LIGHT_CENTER.x) ** 2 + (y - LIGHT_CENTER.y) ** 2);
}

/** Photographs a scene (see photoScenes.js) with perspective, light falloff, noise and EXIF tags. */
export async function renderPhoto(scene) {
  const { width, height, exifTags } = scene;
  const camera = createCamera(scene);
  const bounds = getVisibleBounds(camera, height);
  const plane = await renderScenePlane(scene, camera, bounds);
  const generator = xoroshiro128plus(NOISE_SEED);
  const channels = WHITE_BALANCE_GAINS.length;
  const pixels = new Uint8ClampedArray(width * height * channels);

  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const point = camera.unprojectPixel(x, y);
      const illumination = getIllumination(x / width, y / height);
      const noise = uniformInt(generator, -NOISE_AMPLITUDE, NOISE_AMPLITUDE);
      WHITE_BALANCE_GAINS.forEach((gain, channel) => {
        pixels[(y * width + x) * channels + channel] =
          sampleBilinear(plane, bounds, point, channel) * gain * illumination + noise;
      });
    }
  }
  return sharp(pixels, { raw: { width, height, channels } }).withExif({
    IFD2: { FocalLengthIn35mmFilm: String(FOCAL_LENGTH_35MM), ...exifTags },
  });
}
