/** Returns the transform that moves a view of `size` from the origin to `center` and turns it. */
export function getCenteredTransform(center, size, rotationDegrees) {
  "worklet";
  return [
    { translateX: center.x - size.width / 2 },
    { translateY: center.y - size.height / 2 },
    { rotate: `${rotationDegrees}deg` },
  ];
}
