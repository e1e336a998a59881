import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import difference from "lodash/difference";
import union from "lodash/union";
import xor from "lodash/xor";
import { AppButton } from "@/components/button/AppButton";
import { TextButton } from "@/components/button/TextButton";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { ScreenFooter } from "@/components/common/ScreenFooter";
import { SearchField } from "@/components/input/SearchField";
import { MagnetTile } from "@/components/library/MagnetTile";
import { SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { searchMagnets } from "@/domain/search";
import { useGridLayout } from "@/hooks/library/useGridLayout";
import { useTranslation } from "@/hooks/useTranslation";

const GUTTER = SPACING.md;

/** A searchable multi-select of `magnets`, for a full-height sheet. */
export function MagnetPicker({ magnets, onAdd }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { columnCount } = useGridLayout();
  const tileWidth = (useSafeAreaFrame().width - 2 * GUTTER) / columnCount;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [query, setQuery] = useState("");
  const [selectedIds, setSelectedIds] = useState(new Set());
  const matches = useMemo(() => searchMagnets(magnets, query), [magnets, query]);
  const selectedMagnets = magnets.filter(({ id }) => selectedIds.has(id));
  const areAllSelected = matches.length > 0 && matches.every(({ id }) => selectedIds.has(id));

  const toggleMagnet = useCallback(
    (id) => setSelectedIds((ids) => new Set(xor([...ids], [id]))),
    [],
  );

  function toggleMatches() {
    const matchIds = matches.map(({ id }) => id);
    const combineIds = areAllSelected ? difference : union;
    setSelectedIds(new Set(combineIds([...selectedIds], matchIds)));
  }

  function renderTile({ item: magnet }) {
    return (
      <MagnetTile
        magnet={magnet}
        caption={magnet.place}
        width={tileWidth}
        isSelectable
        isSelected={selectedIds.has(magnet.id)}
        onPress={toggleMagnet}
      />
    );
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          placeholder={t("magnetPicker.search")}
          value={query}
          style={styles.search}
          onChangeText={setQuery}
        />
        <TextButton
          label={t(areAllSelected ? "magnetPicker.deselectAll" : "magnetPicker.selectAll")}
          disabled={matches.length === 0}
          onPress={toggleMatches}
        />
      </View>
      <View style={[styles.results, { paddingBottom: keyboardHeight }]}>
        {matches.length === 0 ? (
          <EmptyPlaceholder
            illustration="noMatches"
            title={t("magnetPicker.noMatchesTitle")}
            message={t("magnetPicker.noMatchesMessage")}
          >
            <AppButton
              variant="tonal"
              label={t("magnetPicker.showAll")}
              onPress={() => setQuery("")}
            />
          </EmptyPlaceholder>
        ) : (
          <BottomSheetFlatList
            key={columnCount}
            data={matches}
            numColumns={columnCount}
            renderItem={renderTile}
            initialNumToRender={5}
            windowSize={5}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grid}
          />
        )}
      </View>
      <KeyboardStickyView style={{ backgroundColor: colors.surface }}>
        <ScreenFooter>
          <AppButton
            label={
              selectedMagnets.length > 0
                ? t("magnetPicker.add", { count: selectedMagnets.length })
                : t("magnetPicker.noSelection")
            }
            disabled={selectedMagnets.length === 0}
            onPress={() => onAdd(selectedMagnets)}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  search: { flex: 1 },
  results: { flex: 1 },
  grid: { paddingHorizontal: GUTTER },
});
