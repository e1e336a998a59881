export const FREE_MAGNET_LIMIT = 20;
export const FREE_BOARD_LIMIT = 2;

// Text limits count Unicode code points.
export const MAGNET_NAME_MAX_LENGTH = 80;
export const PLACE_MAX_LENGTH = 80;
export const STORY_MAX_LENGTH = 5000;
export const BOARD_NAME_MAX_LENGTH = 60;

export const PHOTO_LONG_EDGE_PX = 2048;

/** Up to this value, a double holds two decimals without loss. */
export const MAX_PRICE = 999_999_999_999;
