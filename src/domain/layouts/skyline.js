// The skyline is the lower outline of the packed boxes: segments `{ left, bottom }` from left to
// right, each of which ends where the next begins.

/** Returns the highest position for `width`, and the range of segments that it covers. */
function findPosition(skyline, width, containerWidth) {
  let best = { left: 0, top: Infinity, startIndex: 0, endIndex: skyline.length };
  for (let startIndex = 0; startIndex < skyline.length; startIndex += 1) {
    const { left, bottom } = skyline[startIndex];
    if (bottom < best.top && left + width <= containerWidth) {
      let top = bottom;
      let endIndex = startIndex + 1;
      while (endIndex < skyline.length && skyline[endIndex].left < left + width) {
        top = Math.max(top, skyline[endIndex].bottom);
        endIndex += 1;
      }
      best = top < best.top ? { left, top, startIndex, endIndex } : best;
    }
  }
  return best;
}

/**
 * Packs `sizes` in order, each as high and then as far left as possible, and returns their boxes
 * `{ left, top, right, bottom }`. A box wider than `containerWidth` has an infinite `bottom`.
 */
export function packSkyline(sizes, containerWidth) {
  const skyline = [{ left: 0, bottom: 0 }];
  return sizes.map(({ width, height }) => {
    const { left, top, startIndex, endIndex } = findPosition(skyline, width, containerWidth);
    const box = { left, top, right: left + width, bottom: top + height };
    const uncoveredSegment = { left: box.right, bottom: skyline[endIndex - 1].bottom };
    skyline.splice(
      startIndex,
      endIndex - startIndex,
      { left, bottom: box.bottom },
      uncoveredSegment,
    );
    return box;
  });
}
