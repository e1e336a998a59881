import sharp from "sharp";
import { findMarker, getPixel, inspectImage } from "../../test/vision/inspectImage";
import { preparePhoto } from "./preparePhoto";

const SVG = '<svg width="80" height="40"><rect width="40" height="20" fill="red"/></svg>';
const createTransparentImage = () => sharp(Buffer.from(SVG));
const createImage = () => createTransparentImage().flatten({ background: "white" });

test.each([
  [1, 0.25, 0.25, 80],
  [2, 0.75, 0.25, 80],
  [3, 0.75, 0.75, 80],
  [4, 0.25, 0.75, 80],
  [5, 0.25, 0.25, 40],
  [6, 0.75, 0.25, 40],
  [7, 0.75, 0.75, 40],
  [8, 0.25, 0.75, 40],
])("EXIF orientation %i is applied", async (orientation, x, y, width) => {
  const photo = await preparePhoto(
    await createImage().withMetadata({ orientation }).jpeg().toBuffer(),
  );

  expect({ width: photo.width, ...findMarker(await inspectImage(photo.jpeg)) }).toEqual({
    width,
    x: expect.closeTo(x, 1),
    y: expect.closeTo(y, 1),
  });
});

test.each([
  ["greyscale JPEG", () => createImage().toColourspace("b-w").jpeg()],
  ["CMYK JPEG", () => createImage().toColourspace("cmyk").jpeg()],
  ["16-bit PNG", () => createImage().toColourspace("rgb16").png()],
  ["WebP", () => createImage().webp()],
])("a %s becomes an sRGB JPEG", async (_, createInput) => {
  const { jpeg } = await preparePhoto(await createInput().toBuffer());

  expect(await sharp(jpeg).metadata()).toMatchObject({
    format: "jpeg",
    space: "srgb",
    channels: 3,
  });
});

test("transparent pixels become white", async () => {
  const { jpeg } = await preparePhoto(await createTransparentImage().png().toBuffer());

  expect(getPixel(await inspectImage(jpeg), 1, 1)).toMatchObject({
    red: 255,
    green: 255,
    blue: 255,
  });
});

test("a large photo is reduced to 2048 px", async () => {
  const input = await createImage().resize(3000).jpeg().toBuffer();

  expect(await preparePhoto(input)).toMatchObject({ width: 2048, height: 1024 });
});

test.each(["jpeg", "png", "webp"])(
  "the focal length is read from the EXIF of a %s",
  async (format) => {
    const image = createImage().withExif({ IFD2: { FocalLengthIn35mmFilm: "48" } });

    expect((await preparePhoto(await image.toFormat(format).toBuffer())).focalLength35mm).toBe(48);
  },
);

test("a truncated JPEG is reported as unreadable", async () => {
  const jpeg = await createImage().resize(800).jpeg().toBuffer();

  const promise = preparePhoto(jpeg.subarray(0, jpeg.length / 2));

  await expect(promise).rejects.toMatchObject({ code: "unreadableImage" });
});

test("an image over the pixel limit is refused from its header", async () => {
  const promise = preparePhoto(Buffer.from('<svg width="20000" height="20000"></svg>'));

  await expect(promise).rejects.toMatchObject({ code: "imageTooLarge" });
});
