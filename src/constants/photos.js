/** The output of the largest 200 MP sensors. */
export const MAX_PHOTO_PIXEL_COUNT = 16384 * 12288;
export const MIN_PHOTO_LONG_EDGE_PX = 200;

/** A longer strip than this is too thin to hold a magnet once it has been downscaled. */
export const MAX_PHOTO_ELONGATION = 12;

export const PHOTO_JPEG_QUALITY = 0.9;
