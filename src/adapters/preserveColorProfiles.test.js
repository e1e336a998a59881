import sharp from "sharp";
import { getThumbnailName } from "@/domain/assetNames";
import { createMemoryAssetStore } from "../../test/memoryAssetStore";
import { preserveColorProfiles } from "./preserveColorProfiles";

const PHOTO = { name: "photo.jpg", width: 200, height: 200 };
const CUTOUT_NAME = "cutout.png";
const SRGB_RED = { r: 230, g: 20, b: 30 };
const MAX_LEVEL_ERROR = 4;

/** Like OpenCV's codecs, it copies the pixel values and ignores any profile. */
function createCopyingProcessor(assetStore) {
  async function copyPixels(sourceName, pngName) {
    const image = sharp(await assetStore.readBytes(sourceName), { ignoreIcc: true });
    await assetStore.writeBytes(pngName, await image.png().toBuffer());
  }
  return {
    renderCutout: (photo, crop, cutoutName) => copyPixels(photo.name, cutoutName),
    renderDerivatives: (cutoutName) => copyPixels(cutoutName, getThumbnailName(cutoutName)),
  };
}

function createRedImage() {
  const { width, height } = PHOTO;
  return sharp({ create: { width, height, channels: 3, background: SRGB_RED } });
}

/** Makes a cutout of the sharp image `image`, and opens the resulting file `pngName`. */
async function renderPng(image, pngName) {
  const assetStore = createMemoryAssetStore();
  const processor = preserveColorProfiles(createCopyingProcessor(assetStore), assetStore);
  await assetStore.writeBytes(PHOTO.name, await image.jpeg({ quality: 100 }).toBuffer());
  await processor.renderCutout(PHOTO, {}, CUTOUT_NAME);
  await processor.renderDerivatives(CUTOUT_NAME);
  return sharp(await assetStore.readBytes(pngName));
}

test.each([
  ["cutout", CUTOUT_NAME],
  ["thumbnail", getThumbnailName(CUTOUT_NAME)],
])("the %s of a Display P3 photo keeps its colour", async (_, pngName) => {
  const png = await renderPng(createRedImage().withIccProfile("p3"), pngName);

  const [red, green, blue] = await png.raw().toBuffer();

  const levelErrors = [red - SRGB_RED.r, green - SRGB_RED.g, blue - SRGB_RED.b].map(Math.abs);
  expect(Math.max(...levelErrors)).toBeLessThanOrEqual(MAX_LEVEL_ERROR);
});

test("the thumbnail of a photo without a profile has none", async () => {
  const png = await renderPng(createRedImage(), getThumbnailName(CUTOUT_NAME));

  expect(await png.metadata()).toMatchObject({ hasProfile: false });
});
