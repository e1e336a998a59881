/** A photo with more magnets than this yields the largest ones and is reported as truncated. */
export const MAX_CANDIDATE_COUNT = 40;

/** A mask that keeps less than this fraction of the crop is discarded for the plain crop. */
export const MIN_OPAQUE_FRACTION = 0.02;

/** A cutout keeps the photo's resolution up to this size, about the width of a phone's screen. */
export const CUTOUT_LONG_EDGE_PX = 1024;
