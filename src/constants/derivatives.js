export const THUMBNAIL_LONG_EDGE_PX = 384;

/** A hit mask is HIT_MASK_SIZE × HIT_MASK_SIZE bits over the cutout's box. */
export const HIT_MASK_SIZE = 32;

/** The shadow image extends past each side of the cutout by this fraction of its long edge. */
export const SHADOW_PADDING_RATIO = 1 / 8;
