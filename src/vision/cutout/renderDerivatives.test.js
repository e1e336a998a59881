import sharp from "sharp";
import { createMemoryAssetStore } from "../../../test/memoryAssetStore";
import { createNodeImageProcessor } from "../../../test/nodeImageProcessor";
import { getPixel, inspectImage } from "../../../test/vision/inspectImage";

const TRIANGLE = '<path d="M0 0H800L0 400Z" fill="white"/>';

async function renderSvgDerivatives(content, width = 800) {
  const assetStore = createMemoryAssetStore();
  const svg = `<svg width="${width}" height="${width / 2}">${content}</svg>`;
  await assetStore.writeBytes("cutout.png", await sharp(Buffer.from(svg)).png().toBuffer());
  const { hitMask } = await createNodeImageProcessor(assetStore).renderDerivatives("cutout.png");
  return {
    hitMask,
    thumbnail: await inspectImage(await assetStore.readBytes("thumbnail.cutout.png")),
    shadow: await inspectImage(await assetStore.readBytes("shadow.cutout.png")),
  };
}

test.each([
  [800, 384],
  [100, 100],
])("a cutout %i px wide gets a thumbnail %i px wide", async (cutoutWidth, width) => {
  const { thumbnail } = await renderSvgDerivatives(TRIANGLE, cutoutWidth);

  expect([thumbnail.width, thumbnail.height]).toEqual([width, width / 2]);
});

test("transparent pixels do not darken the thumbnail's edge", async () => {
  const { thumbnail } = await renderSvgDerivatives(TRIANGLE);

  const edgePixels = thumbnail.pixels.filter(({ alpha }) => alpha > 0 && alpha < 255);

  expect(new Set(edgePixels.map(({ red }) => red))).toEqual(new Set([255]));
});

test("the shadow is padded by an eighth of the long edge on each side", async () => {
  const { shadow } = await renderSvgDerivatives(TRIANGLE);

  expect([shadow.width, shadow.height]).toEqual([128 + 32, 64 + 32]);
});

test("the shadow is black and has the cutout's shape", async () => {
  const { shadow } = await renderSvgDerivatives(TRIANGLE);

  expect([getPixel(shadow, 0.3, 0.35), getPixel(shadow, 0.8, 0.75)]).toMatchObject([
    { red: 0, green: 0, blue: 0, alpha: 255 },
    { alpha: 0 },
  ]);
});

test("the hit mask lists cells row by row, most significant bit first", async () => {
  const { hitMask } = await renderSvgDerivatives('<rect width="125" height="200"/>');

  expect(hitMask).toBe("f8000000".repeat(16) + "00000000".repeat(16));
});
