import sharp from "sharp";
import { createOpenCvJsImageProcessor } from "../dev/vision/createOpenCvJsImageProcessor";
import { loadNodeBackend } from "./nodeOpenCv";

export async function decodeImage(bytes, channelCount) {
  const image = sharp(bytes).toColourspace("srgb");
  const { data, info } = await (channelCount === 4 ? image.ensureAlpha() : image.removeAlpha())
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export async function encodePng({ pixels, width, height }) {
  const image = sharp(pixels, { raw: { width, height, channels: 4 } });
  return new Uint8Array(await image.png({ compressionLevel: 1 }).toBuffer());
}

export function createNodeImageProcessor(assetStore) {
  return createOpenCvJsImageProcessor({
    assetStore,
    loadBackend: loadNodeBackend,
    decodeImage,
    encodePng,
    scheduleTask: setImmediate,
  });
}
