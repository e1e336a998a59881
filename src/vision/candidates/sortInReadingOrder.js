import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import { getBoundingBox } from "@/utils/geometry/polygon";

/** A row is the topmost shape and every shape whose centre is above that shape's bottom. */
export function sortInReadingOrder(shapes) {
  const boxes = shapes.map((shape) => ({ shape, ...getBoundingBox(shape.outline) }));
  const sortedBoxes = [];
  let remainingBoxes = sortBy(boxes, ({ y, height }) => y + height / 2);
  while (remainingBoxes.length > 0) {
    const rowBottom = remainingBoxes[0].y + remainingBoxes[0].height;
    const [row, below] = partition(remainingBoxes, ({ y, height }) => y + height / 2 <= rowBottom);
    sortedBoxes.push(...sortBy(row, ({ x, width }) => x + width / 2));
    remainingBoxes = below;
  }
  return sortedBoxes.map(({ shape }) => shape);
}
