import { sortLatestFirst } from "@/domain/grouping";
import { listPlaces } from "@/domain/places";
import { useCollectionStore } from "@/stores/collectionStore";
import { memoizeByReference } from "@/utils/memoizeByReference";

const listRecentPlaces = memoizeByReference((magnetsById) =>
  listPlaces(sortLatestFirst(magnetsById.values(), "updatedAt")),
);

/** The collection's places, starting with that of the last magnet edited. */
export function useRecentPlaces() {
  return useCollectionStore(({ magnets }) => listRecentPlaces(magnets));
}
