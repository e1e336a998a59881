import { CUTOUT_LONG_EDGE_PIXELS } from "./cutouts";

export const ORIGINAL_SIZE = { width: 900, height: 900 };
const PHOTO_SIZE = { width: 1600, height: 1200 };

/**
 * The sample photos by id. `surface` names a file in svg/surfaces. A magnet's centre (`x`, `y`) and
 * long edge (`size`) are in the plane units of camera.js; `degrees` is its clockwise rotation.
 */
export const PHOTO_SCENES = {
  "two-magnets": {
    ...PHOTO_SIZE,
    surface: "walnut",
    tiltDegrees: 26,
    exifTags: { DateTimeOriginal: "2026:05:24 10:42:07" },
    magnets: [
      { id: "mount-fuji", x: -360, y: -50, size: 610, degrees: -6 },
      { id: "amalfi-lemons", x: 360, y: -10, size: 540, degrees: 5 },
    ],
  },
  table: {
    ...PHOTO_SIZE,
    surface: "walnut",
    tiltDegrees: 22,
    exifTags: { DateTimeOriginal: "2026:06:07 16:18:51" },
    magnets: [
      { id: "colosseum", x: -530, y: -310, size: 470, degrees: -6 },
      { id: "lisbon-tram", x: 0, y: -330, size: 480, degrees: 3 },
      { id: "banff-shield", x: 530, y: -290, size: 450, degrees: 7 },
      { id: "kyoto-torii", x: -310, y: 245, size: 390, degrees: -4 },
      { id: "santorini", x: 255, y: 235, size: 480, degrees: 4 },
    ],
  },
  "fridge-door": {
    ...PHOTO_SIZE,
    surface: "mint",
    tiltDegrees: 15,
    exifTags: { DateTimeOriginal: "2026:08:15 09:05:33" },
    magnets: [
      { id: "golden-gate", x: -600, y: -435, size: 310, degrees: -4 },
      { id: "amalfi-lemons", x: -225, y: -430, size: 300, degrees: 4 },
      { id: "mount-fuji", x: 175, y: -450, size: 320, degrees: -3 },
      { id: "cappadocia-balloon", x: 570, y: -430, size: 320, degrees: 5 },
      { id: "kyoto-torii", x: -560, y: -45, size: 255, degrees: 3 },
      { id: "monument-valley", x: -190, y: -55, size: 310, degrees: 3 },
      { id: "lisbon-tram", x: 190, y: -65, size: 310, degrees: -4 },
      { id: "northern-lights", x: 545, y: -35, size: 295, degrees: 4 },
      { id: "venice-gondola", x: -515, y: 330, size: 300, degrees: -5 },
      { id: "banff-shield", x: -170, y: 320, size: 285, degrees: 2 },
      { id: "colosseum", x: 145, y: 335, size: 290, degrees: -3 },
      { id: "canal-houses", x: 490, y: 340, size: 295, degrees: 3 },
    ],
  },
  single: {
    ...PHOTO_SIZE,
    surface: "linen",
    tiltDegrees: 30,
    exifTags: { DateTimeOriginal: "2026:09:12 14:27:40" },
    magnets: [{ id: "monument-valley", x: 10, y: -20, size: 880, degrees: -7 }],
  },
  empty: {
    ...PHOTO_SIZE,
    surface: "linen",
    tiltDegrees: 20,
    exifTags: { DateTimeOriginal: "2026:09:12 14:29:02" },
    magnets: [],
  },
};

/** One magnet seen from the front, centred and at the size of its cutout. */
export function createOriginalScene(id) {
  return {
    ...ORIGINAL_SIZE,
    surface: "walnut",
    tiltDegrees: 0,
    magnets: [{ id, x: 0, y: 0, size: CUTOUT_LONG_EDGE_PIXELS, degrees: 0 }],
  };
}
