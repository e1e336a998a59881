// Conversions of "uint8" RGBA. Filters need premultiplied colours, or transparent pixels count.

const RGBA_TO_PREMULTIPLIED = 125;
const PREMULTIPLIED_TO_RGBA = 126;

export function premultiplyAlpha(context, source) {
  return context.computeMatrix("cvtColor", [source], [RGBA_TO_PREMULTIPLIED]);
}

/** Fully transparent pixels turn black. */
export function unpremultiplyAlpha(context, source) {
  return context.computeMatrix("cvtColor", [source], [PREMULTIPLIED_TO_RGBA]);
}
