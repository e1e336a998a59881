import { getMeanPoint } from "@/utils/geometry/point";
import { decodeImage } from "../nodeImageProcessor";

/** Decodes an image into its size and `pixels`, each with its channels and its centre from 0 to 1. */
export async function inspectImage(bytes) {
  const { pixels: values, width, height } = await decodeImage(bytes, 4);
  const pixels = Array.from({ length: width * height }, (_, index) => ({
    x: ((index % width) + 0.5) / width,
    y: (Math.floor(index / width) + 0.5) / height,
    red: values[4 * index],
    green: values[4 * index + 1],
    blue: values[4 * index + 2],
    alpha: values[4 * index + 3],
  }));
  return { width, height, pixels };
}

export function getPixel({ width, height, pixels }, x, y) {
  return pixels[Math.round(y * (height - 1)) * width + Math.round(x * (width - 1))];
}

export function getOpaqueFraction({ pixels }) {
  return pixels.filter(({ alpha }) => alpha > 127).length / pixels.length;
}

/** The centre of the red marker that createScene draws at (0.25, 0.25) of every magnet. */
export function findMarker({ pixels }) {
  return getMeanPoint(
    pixels.filter(({ red, green, blue, alpha }) => alpha > 0 && red > 200 && green + blue < 60),
  );
}
