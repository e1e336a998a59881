export const DEFAULT_CROP_OPTIONS = {
  maskMode: "outline",
  quarterTurns: 0,
  straightenDegrees: 0,
  /** The outline and its holes, as ringEncoding.js writes them. Empty when none was found. */
  rings: [],
  /** The pose of the surface, or null when the photo gave no trustworthy cue. */
  planePose: null,
  /**
   * The outline is clipped to `cropQuad` scaled by this factor. It exceeds 1 where the magnet's
   * frame leaves the photo, because `cropQuad` has to stay inside.
   */
  clipScale: 1,
};
