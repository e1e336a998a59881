// Joins four of the images that `npm run screenshots` wrote into the README's picture.
import sharp from "sharp";

const SCREENSHOT_NAMES = ["review-fridge", "adjust", "library-by-month", "board-selected"];
const OUTPUT_PATH = "docs/screenshots.webp";
const SCREEN_SIZE_PX = { width: 585, height: 1266 };
const CORNER_RADIUS_PX = 40;
const GAP_PX = 40;

async function createLayer(screenshotName, index) {
  const { width, height } = SCREEN_SIZE_PX;
  const size = `width="${width}" height="${height}"`;
  const cornerMask = Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER_RADIUS_PX}"/></svg>`);
  const input = await sharp(`output/screenshots/light/${screenshotName}.png`)
    .resize(SCREEN_SIZE_PX)
    .composite([{ input: cornerMask, blend: "dest-in" }])
    .toBuffer();
  return { input, left: GAP_PX + index * (width + GAP_PX), top: GAP_PX };
}

async function main() {
  const width = GAP_PX + SCREENSHOT_NAMES.length * (SCREEN_SIZE_PX.width + GAP_PX);
  const height = SCREEN_SIZE_PX.height + 2 * GAP_PX;
  await sharp({ create: { width, height, channels: 3, background: "#d5dde3" } })
    .composite(await Promise.all(SCREENSHOT_NAMES.map(createLayer)))
    .webp({ quality: 85 })
    .toFile(OUTPUT_PATH);
}

main();
