import { createOpenCvJsImageProcessor } from "./createOpenCvJsImageProcessor";
import { loadOpenCvJsBackend } from "./openCvJsBackend";

// Metro cannot transform OpenCV.js, so it is served from dev/public.
const OPENCV_URL = "/opencv.js";

async function loadBackend() {
  await new Promise((resolve, reject) => {
    const script = document.createElement("script");
    script.src = OPENCV_URL;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Cannot load ${OPENCV_URL}`));
    document.head.append(script);
  });
  return loadOpenCvJsBackend(window.cv);
}

function removeAlpha(rgba) {
  const rgb = new Uint8Array((rgba.length / 4) * 3);
  for (let pixelIndex = 0; pixelIndex < rgba.length / 4; pixelIndex += 1) {
    for (let channel = 0; channel < 3; channel += 1) {
      rgb[3 * pixelIndex + channel] = rgba[4 * pixelIndex + channel];
    }
  }
  return rgb;
}

async function decodeImage(bytes, channelCount) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  return { pixels: channelCount === 3 ? removeAlpha(data) : data, width, height };
}

async function encodePng({ pixels, width, height }) {
  const canvas = new OffscreenCanvas(width, height);
  const imageData = new ImageData(new Uint8ClampedArray(pixels.buffer), width, height);
  canvas.getContext("2d", { willReadFrequently: true }).putImageData(imageData, 0, 0);
  const blob = await canvas.convertToBlob({ type: "image/png" });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserImageProcessor(assetStore) {
  return createOpenCvJsImageProcessor({ assetStore, loadBackend, decodeImage, encodePng });
}
