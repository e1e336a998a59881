/** Returns the largest size of `aspectRatio` (width over height) inside `maxWidth` × `maxHeight`. */
export function fitSize(aspectRatio, maxWidth, maxHeight = maxWidth) {
  "worklet";
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  return { width, height: width / aspectRatio };
}
