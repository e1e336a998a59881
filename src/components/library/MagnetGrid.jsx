import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, useEffect, useMemo, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { ADD_BUTTON_CLEARANCE } from "@/components/button/AddButton";
import { BackupNotice } from "@/components/sync/BackupNotice";
import { SPACING } from "@/constants/theme";
import { buildGridItems } from "@/domain/grouping";
import { GRID_GUTTER, useGridLayout } from "@/hooks/library/useGridLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { GridRow } from "./GridRow";
import { GroupHeader } from "./GroupHeader";
import { MagnetTile } from "./MagnetTile";

// With anchoring, magnets added at the top would appear out of view.
const NO_ANCHORING = { disabled: true };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

// The gap exists only while the notice renders.
function GridHeader() {
  return (
    <View style={styles.header}>
      <BackupNotice />
      <View />
    </View>
  );
}

/** The virtualised cards of `groups`, which are the results for `criteria`. */
export const MagnetGrid = memo(function MagnetGrid({ groups, criteria, selection }) {
  const { isSelecting, selectedIds, startSelecting, toggleMagnets } = selection;
  const { formatShortDate } = useTranslation();
  const navigation = useNavigation();
  const { columnCount, tileWidth } = useGridLayout();
  const items = useMemo(() => buildGridItems(groups, columnCount), [groups, columnCount]);
  const listRef = useRef(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  const handlePress = useCallback(
    (magnetId) => {
      // The search keyboard would cover the selection's toolbar or the next screen.
      Keyboard.dismiss();
      if (isSelecting) {
        toggleMagnets([magnetId]);
      } else {
        navigation.navigate("MagnetDetail", { magnetId });
      }
    },
    [isSelecting, toggleMagnets, navigation],
  );
  const handleLongPress = useCallback(
    (magnetId) => (isSelecting ? toggleMagnets([magnetId]) : startSelecting([magnetId])),
    [isSelecting, toggleMagnets, startSelecting],
  );

  function getCaption({ place, purchaseDate }) {
    return criteria.grouping === "place" ? purchaseDate && formatShortDate(purchaseDate) : place;
  }

  function renderItem({ item }) {
    if (item.type === "header") {
      return <GroupHeader group={item.group} grouping={criteria.grouping} selection={selection} />;
    }
    // Keying by column lets a recycled row keep its tiles mounted.
    return (
      <GridRow isLastRow={item.isLastRow}>
        {item.magnets.map((magnet, columnIndex) => (
          <MagnetTile
            key={columnIndex}
            magnet={magnet}
            caption={getCaption(magnet)}
            width={tileWidth}
            isWide={item.type === "single"}
            isSelectable={isSelecting}
            isSelected={isSelecting && selectedIds.has(magnet.id)}
            onPress={handlePress}
            onLongPress={handleLongPress}
          />
        ))}
      </GridRow>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="magnet-grid"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={GridHeader}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  content: { paddingHorizontal: GRID_GUTTER, paddingBottom: ADD_BUTTON_CLEARANCE },
});
