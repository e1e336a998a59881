import { compareValues } from "./arithmeticOperations";
import { createFilledMatrix, cropMatrix, padMatrix } from "./matrixOperations";

const EXTERIOR_VALUE = 128;
const FOUR_CONNECTED = 4;

/** Sets the zero pixels of a 0/255 `mask` that no 4-connected path of zeros joins to the frame. */
export function fillHoles(context, mask) {
  const { width, height } = mask;
  const padded = padMatrix(context, mask, 1);
  const visitedShape = { width: padded.width + 2, height: padded.height + 2, depth: "uint8" };
  const tolerance = context.createScalar(0);
  context.invoke(
    "floodFill",
    padded.handle,
    createFilledMatrix(context, visitedShape, 0).handle,
    context.createPoint(0, 0),
    context.createScalar(EXTERIOR_VALUE),
    context.createRect({ x: 0, y: 0, width: 0, height: 0 }),
    tolerance,
    tolerance,
    FOUR_CONNECTED,
  );
  const flooded = cropMatrix(context, padded, { x: 1, y: 1, width, height });
  return compareValues(context, flooded, "!=", EXTERIOR_VALUE);
}
