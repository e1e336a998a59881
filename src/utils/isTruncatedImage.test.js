import sharp from "sharp";
import { isTruncatedImage } from "./isTruncatedImage";

const ENCODINGS = [
  ["jpeg", {}],
  ["jpeg", { progressive: true }],
  ["png", {}],
  ["webp", {}],
];

function encodeImage(format, options) {
  const create = { width: 320, height: 240, channels: 3, background: "teal" };
  return sharp({ create }).toFormat(format, options).toBuffer();
}

test.each(ENCODINGS)("a complete %s %j is accepted", async (format, options) => {
  expect(isTruncatedImage(await encodeImage(format, options))).toBe(false);
});

test.each(ENCODINGS)("every prefix of a %s %j is truncated", async (format, options) => {
  const bytes = await encodeImage(format, options);
  const prefixLengths = [...bytes.keys()].slice(4);

  expect(prefixLengths.filter((length) => !isTruncatedImage(bytes.subarray(0, length)))).toEqual(
    [],
  );
});

test("a motion photo's video after the JPEG data is accepted", async () => {
  const bytes = Buffer.concat([await encodeImage("jpeg"), Buffer.from("ftypmp42\xff\0", "latin1")]);

  expect(isTruncatedImage(bytes)).toBe(false);
});

test("the end marker of an EXIF thumbnail does not hide a truncation", async () => {
  const jpeg = await encodeImage("jpeg");
  const thumbnailSegment = Buffer.from("ffe10006ffd8ffd9", "hex");

  const bytes = Buffer.concat([jpeg.subarray(0, 2), thumbnailSegment, jpeg.subarray(2, -20)]);

  expect(isTruncatedImage(bytes)).toBe(true);
});
