import { getPlaceKey } from "@/domain/places";
import { arrangeGroupedRows, groupItems } from "./groupedRows";

/** A centred row for each place, in alphabetical order. */
export function arrangeRowsByPlace(items) {
  const groups = groupItems(items, ({ place }) => getPlaceKey(place));
  return arrangeGroupedRows(groups, () => 0.5);
}
