import sharp from "sharp";
import { readJpegProfile } from "./iccProfile";

function createDisplayP3Jpeg() {
  const create = { width: 8, height: 8, channels: 3, background: "red" };
  return sharp({ create }).withIccProfile("p3").jpeg().toBuffer();
}

test("readJpegProfile returns the embedded profile", async () => {
  const jpeg = await createDisplayP3Jpeg();

  expect(readJpegProfile(jpeg)).toEqual((await sharp(jpeg).metadata()).icc);
});

test("readJpegProfile ignores a greyscale profile", async () => {
  const jpeg = await createDisplayP3Jpeg();
  jpeg.write("GRAY", jpeg.indexOf("RGB "));

  expect(readJpegProfile(jpeg)).toBeNull();
});
