import { AppError } from "@/domain/AppError";
import { createImageProcessor } from "@/vision/createImageProcessor";

/**
 * The ImageProcessor on OpenCV.js, which has no image codecs. `decodeImage(bytes, channelCount)`
 * resolves to `{ pixels, width, height }`, and `encodePng` takes the same in RGBA.
 */
export function createOpenCvJsImageProcessor({
  assetStore,
  loadBackend,
  decodeImage,
  encodePng,
  scheduleTask,
}) {
  async function loadBackendWithCodecs() {
    const backend = await loadBackend();
    return {
      ...backend,

      async readImage(name, channelCount) {
        const bytes = await assetStore.readBytes(name);
        const { pixels, width, height } = await decodeImage(bytes, channelCount).catch((cause) => {
          throw new AppError("unreadableImage", `Cannot decode the asset ${name}`, { cause });
        });
        const shape = { width, height, channelCount, depth: "uint8" };
        return { handle: backend.createMatrix(shape, pixels), width, height };
      },

      async writePng(name, { handle, width, height }) {
        const pixels = backend.readMatrix(handle, "uint8");
        await assetStore.writeBytes(name, await encodePng({ pixels, width, height }));
      },
    };
  }

  return createImageProcessor(loadBackendWithCodecs, scheduleTask);
}
