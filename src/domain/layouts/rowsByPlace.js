import { getPlaceKey } from "@/domain/places";
import { arrangeGroupedRows, groupItems } from "./groupedRows";
import { AREA_WIDTH } from "./layoutArea";

/** A row for each place in alphabetical order, all starting at one left edge. */
export function arrangeRowsByPlace(items) {
  const groups = groupItems(items, ({ place }) => getPlaceKey(place));
  return arrangeGroupedRows(groups, (blockWidths) => (AREA_WIDTH - Math.max(...blockWidths)) / 2);
}
