/** Decodes the asset `name` as RGB or RGBA. Rejects with the AppError "unreadableImage". */
export async function readImage(context, name, channelCount) {
  const { handle, width, height } = await context.backend.readImage(name, channelCount);
  return { handle: context.trackHandle(handle), width, height, channelCount, depth: "uint8" };
}

/** Writes the RGBA matrix `image` as the asset `name`. */
export function writePng(context, name, image) {
  return context.backend.writePng(name, image);
}
