import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { openApp, queryRows, setSwitches, tapControl } from "./support/app";
import {
  chooseFile,
  chooseSample,
  getHandleCenter,
  openCapture,
  startDrag,
  tapPhoto,
  waitForPreviews,
} from "./support/capture";
import { expect, test } from "./support/test";

const SAMPLE_PATH = "dev/samples/photos/two-magnets.jpg";

function listAssetNames(page) {
  return page.evaluate(() => window.lodestonePreview.adapters.assetStore.listNames());
}

async function readAsset(page, name) {
  const byteList = await page.evaluate(
    async (assetName) =>
      (await window.lodestonePreview.adapters.assetStore.readBytes(assetName)).join(),
    name,
  );
  return sharp(Buffer.from(byteList.split(",")));
}

/** Returns the fractions of the cutout's pixels that are fully transparent and fully opaque. */
async function measureAlpha(page, cutoutPath) {
  const alpha = await (await readAsset(page, cutoutPath)).extractChannel("alpha").raw().toBuffer();
  const getFraction = (level) => alpha.filter((value) => value === level).length / alpha.length;
  return { transparentFraction: getFraction(0), opaqueFraction: getFraction(255) };
}

function chooseJpeg(page, buffer) {
  return chooseFile(page, { name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

/** A small JPEG whose frame header claims `width` × `height`. */
async function createJpegWithClaimedSize(width, height) {
  const jpeg = await sharp(SAMPLE_PATH).resize(64).jpeg().toBuffer();
  const frameOffset = jpeg.indexOf("ffc0", 0, "hex");
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

async function openFirstCapture(page) {
  await openApp(page, { magnets: 0 });
  await tapControl(page, "Capture");
}

test("Acceptance check 2: Capture and save", async ({ page }) => {
  await openFirstCapture(page);
  await chooseSample(page, "Two magnets");
  await tapControl(page, "Save selected (2)");

  await expect(page.getByRole("heading", { name: "Magnet 1 of 2" })).toBeVisible();
  const magnets = await queryRows(page, "SELECT * FROM magnets ORDER BY createdAt DESC");
  expect(magnets).toHaveLength(2);
  const roundedRectangle = await measureAlpha(page, magnets[0].cutoutPath);
  expect(roundedRectangle.transparentFraction).toBeGreaterThan(0);
  expect(roundedRectangle.opaqueFraction).toBeGreaterThan(0.9);
  const lemons = await measureAlpha(page, magnets[1].cutoutPath);
  expect(lemons.transparentFraction).toBeGreaterThan(0.2);
  expect(lemons.opaqueFraction).toBeGreaterThan(0.5);
});

test("Acceptance check 3: Manual area", async ({ page }) => {
  const quad = [
    { x: 0.2, y: 0.25 },
    { x: 0.75, y: 0.2 },
    { x: 0.8, y: 0.8 },
    { x: 0.25, y: 0.7 },
  ];
  await openFirstCapture(page);
  await chooseSample(page, "Empty tablecloth");
  await expect(page.getByText("No magnets found")).toBeVisible();

  await tapControl(page, "Mark 4 corners");
  await tapPhoto(page, [quad[2], quad[0], quad[1], quad[3]]);
  await tapControl(page, "Save selected (1)");

  await expect(page.getByRole("heading", { name: "Edit magnet" })).toBeVisible();
  const rows = await queryRows(page, "SELECT cropQuad FROM magnets");
  expect(rows.map((row) => JSON.parse(row.cropQuad))).toEqual([
    quad.map(({ x, y }) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) })),
  ]);
});

test("a photo is stored upright, downscaled and without EXIF", async ({ page }) => {
  const exif = { FocalLengthIn35mmFilm: "26", DateTimeOriginal: "2024:04:02 10:00:00" };
  const sidewaysJpeg = await sharp(SAMPLE_PATH)
    .rotate(-90)
    .resize(3000)
    .withExif({ IFD2: exif })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await openFirstCapture(page);

  await chooseJpeg(page, sidewaysJpeg);
  await tapControl(page, "Save selected (2)");

  await expect(page.getByText(/Apr(il)? 2, 2024/)).toBeVisible();
  const [{ originalPath, cropOptions }] = await queryRows(page, "SELECT * FROM magnets");
  const metadata = await (await readAsset(page, originalPath)).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([2048, 1536, undefined]);
  expect(JSON.parse(cropOptions).focalLength35mm).toBe(26);
});

test("bad input names its cause and leaves no file", async ({ page }) => {
  const sample = await readFile(SAMPLE_PATH);
  await openFirstCapture(page);

  for (const [buffer, expectedMessage] of [
    [Buffer.from("shopping list"), /isn’t a photo/],
    [sample.subarray(0, sample.length / 2), /Part of that photo is missing/],
    [await createJpegWithClaimedSize(20000, 15000), /too large/],
    [await sharp(sample).resize(100).toBuffer(), /too small/],
  ]) {
    await chooseJpeg(page, buffer);
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }
  await setSwitches(page, { diskFull: true });
  await chooseJpeg(page, sample);
  await expect(page.getByText(/out of storage/)).toBeVisible();

  expect(await listAssetNames(page)).toEqual([]);
});

test("magnets past the free limit are saved after buying Collector", async ({ page }) => {
  await openApp(page, { magnets: 18 });
  await openCapture(page);
  await chooseSample(page, "On the table");
  await waitForPreviews(page, 5);
  await expect(page.getByText("2 free slots left")).toBeVisible();
  await tapPhoto(page, [{ x: 0.5, y: 0.3 }]);
  await tapControl(page, "Save selected (4)");
  await expect(page.getByText("Saved 2 of 4")).toBeVisible();
  expect(await queryRows(page, "SELECT id FROM magnets")).toHaveLength(20);

  await tapControl(page, "Upgrade to Collector");
  await tapControl(page, /^Buy for/);
  await tapControl(page, "Continue");

  await expect(page.getByRole("heading", { name: "Magnet 1 of 4" })).toBeVisible();
  expect(await queryRows(page, "SELECT id FROM magnets")).toHaveLength(22);
});

test("Re-crop replaces only the image", async ({ page }) => {
  const detailsQuery =
    "SELECT id, name, place, purchaseDate, price, story, originalPath FROM magnets";
  await openApp(page, { magnets: 1, boards: 1 });
  const expectedDetails = await queryRows(page, detailsQuery);
  const placementsQuery = "SELECT id, x, y, scale, rotation, updatedAt FROM placements";
  const expectedPlacements = await queryRows(page, placementsQuery);
  const [before] = await queryRows(page, "SELECT * FROM magnets");
  await tapControl(page, new RegExp(before.name));
  await tapControl(page, "Re-crop");

  await tapControl(page, /^Adjust/);
  const corner = await getHandleCenter(page, "Top left");
  const endDrag = await startDrag(page, corner, { x: corner.x + 30, y: corner.y + 20 });
  await endDrag();
  await tapControl(page, "Done");
  await tapControl(page, "Save new crop");

  await expect(page.getByRole("button", { name: "Re-crop" })).toBeVisible();
  const [after] = await queryRows(page, "SELECT * FROM magnets");
  expect(after.cutoutPath).not.toBe(before.cutoutPath);
  expect(JSON.parse(after.cropQuad)[0].x).toBeGreaterThan(JSON.parse(before.cropQuad)[0].x);
  expect(await queryRows(page, detailsQuery)).toEqual(expectedDetails);
  expect(await queryRows(page, placementsQuery)).toEqual(expectedPlacements);
  // The original, the new cutout, its thumbnail and its shadow.
  await expect.poll(() => listAssetNames(page)).toHaveLength(4);
});
