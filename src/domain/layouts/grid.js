import chunk from "lodash/chunk";
import maxBy from "lodash/maxBy";
import range from "lodash/range";
import { AREA_HEIGHT, AREA_WIDTH, fitLongEdge } from "./layoutArea";

const CELL_FILL_RATIO = 0.88;

function getColumnCount(itemCount) {
  return maxBy(range(1, itemCount + 1), (columnCount) =>
    Math.min(AREA_WIDTH / columnCount, AREA_HEIGHT / Math.ceil(itemCount / columnCount)),
  );
}

/** Equal cells in reading order, with an incomplete last row centred. */
export function arrangeGrid(items) {
  const columnCount = getColumnCount(items.length);
  const rows = chunk(items, columnCount);
  const cellWidth = AREA_WIDTH / columnCount;
  const cellHeight = AREA_HEIGHT / rows.length;

  return rows.flatMap((row, rowIndex) =>
    row.map((item, columnIndex) => ({
      item,
      x: (columnIndex + 0.5 + (columnCount - row.length) / 2) * cellWidth,
      y: (rowIndex + 0.5) * cellHeight,
      longEdge: fitLongEdge(
        item.aspectRatio,
        cellWidth * CELL_FILL_RATIO,
        cellHeight * CELL_FILL_RATIO,
      ),
    })),
  );
}
