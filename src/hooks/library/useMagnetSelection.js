import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import difference from "lodash/difference";
import union from "lodash/union";
import { useCallback, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { useCollectionStore } from "@/stores/collectionStore";

function toggleIds(selectedIds, ids) {
  const areAllSelected = difference(ids, selectedIds).length === 0;
  return areAllSelected ? difference(selectedIds, ids) : union(selectedIds, ids);
}

/** The Library's selection. `isSelecting` is a route parameter, because it hides the tab bar. */
export function useMagnetSelection() {
  const navigation = useNavigation();
  const isSelecting = useRoute().params?.isSelecting ?? false;
  const magnets = useCollectionStore((collection) => collection.magnets);
  const [toggledIds, setToggledIds] = useState([]);

  const stopSelecting = useCallback(
    () => navigation.setParams({ isSelecting: false }),
    [navigation],
  );
  useAndroidBackButton(useIsFocused() && isSelecting, stopSelecting);

  const startSelecting = useCallback(
    (magnetIds = []) => {
      selectionAsync();
      Keyboard.dismiss();
      setToggledIds(magnetIds);
      navigation.setParams({ isSelecting: true });
    },
    [navigation],
  );

  /** Selects all of `magnetIds`, or deselects them if all are selected. */
  const toggleMagnets = useCallback(
    (magnetIds) => setToggledIds((selectedIds) => toggleIds(selectedIds, magnetIds)),
    [],
  );

  return useMemo(() => {
    // Sync can delete a magnet while it is selected.
    const selectedIds = new Set(toggledIds.filter((id) => magnets.has(id)));
    return { isSelecting, selectedIds, startSelecting, stopSelecting, toggleMagnets };
  }, [isSelecting, toggledIds, magnets, startSelecting, stopSelecting, toggleMagnets]);
}
