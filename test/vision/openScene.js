import { createMemoryAssetStore } from "../memoryAssetStore";
import { createNodeImageProcessor } from "../nodeImageProcessor";
import { createScene } from "../scenes/createScene";
import { inspectImage } from "./inspectImage";

/** Generates a scene and stores it as `photo` for a new ImageProcessor on OpenCV.js. */
export async function openScene(options) {
  const scene = await createScene({ width: 640, height: 480, ...options });
  const { width, height, focalLength35mm } = scene;
  const photo = { name: "photo.jpg", width, height, focalLength35mm };
  const assetStore = createMemoryAssetStore();
  await assetStore.writeBytes(photo.name, scene.jpeg);
  const processor = createNodeImageProcessor(assetStore);

  async function renderCrop({ cropQuad, cropOptions }, optionChanges, renderOptions) {
    const crop = { cropQuad, cropOptions: { ...cropOptions, ...optionChanges } };
    const result = await processor.renderCutout(photo, crop, "cutout.png", renderOptions);
    return { ...result, ...(await inspectImage(await assetStore.readBytes("cutout.png"))) };
  }

  return { scene, photo, assetStore, processor, renderCrop };
}

/** Like openScene, and adds the result of detectCandidates. */
export async function detectScene(options) {
  const context = await openScene(options);
  return { ...context, ...(await context.processor.detectCandidates(context.photo)) };
}
