/** Width over height of a board, on every device. */
export const CANVAS_ASPECT_RATIO = 3 / 4;

/** A magnet's long edge at scale 1, as a fraction of the canvas width. */
export const UNIT_LONG_EDGE = 1 / 4;

export const MIN_SCALE = 0.2;
export const MAX_SCALE = 4;

/** The border that automatic arrangements keep clear, as a fraction of each axis. */
export const CANVAS_MARGIN = 0.04;
