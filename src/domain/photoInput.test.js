import { readPhotoMetadata, requireSupportedSize } from "./photoInput";

test.each([
  [200, 150],
  [16320, 12240],
  [12288, 16384],
])("%i x %i is supported", (width, height) => {
  expect(() => requireSupportedSize({ width, height })).not.toThrow();
});

test.each([
  [-1, -1, "unreadableImage"],
  [0, 0, "unreadableImage"],
  [199, 199, "imageTooSmall"],
  [20000, 15000, "imageTooLarge"],
  [8000, 10, "imageTooNarrow"],
])("%i x %i is refused as %s", (width, height, code) => {
  expect(() => requireSupportedSize({ width, height })).toThrow(expect.objectContaining({ code }));
});

test.each(["FocalLengthIn35mmFilm", "FocalLenIn35mmFilm"])("%s gives the focal length", (tag) => {
  expect(readPhotoMetadata({ [tag]: 26 }).focalLength35mm).toBe(26);
});

test("DateTimeOriginal gives the calendar date, whatever the time of day", () => {
  expect(readPhotoMetadata({ DateTimeOriginal: "2024:04:02 23:59:00" }).takenOn).toBe("2024-04-02");
});

test.each([null, {}, { FocalLengthIn35mmFilm: 0, DateTimeOriginal: "0000:00:00 00:00:00" }])(
  "EXIF %j gives no metadata",
  (exif) => {
    expect(readPhotoMetadata(exif)).toEqual({ focalLength35mm: null, takenOn: null });
  },
);
