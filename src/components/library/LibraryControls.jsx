import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { getToggleStyle } from "@/components/button/getToggleStyle";
import { IconButton } from "@/components/button/IconButton";
import { SearchField } from "@/components/input/SearchField";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { countFilters } from "@/domain/filters";
import { GROUPINGS } from "@/domain/grouping";
import { useTranslation } from "@/hooks/useTranslation";
import { ActiveFilters } from "./ActiveFilters";
import { FilterSheet } from "./FilterSheet";

function FilterButton({ count, onPress }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isActive = count > 0;

  return (
    <IconButton
      icon="tune-variant"
      size="medium"
      color={isActive ? "primary" : "onSurfaceVariant"}
      label={isActive ? t("filters.titleWithCount", { count }) : t("filters.title")}
      style={[styles.filterButton, getToggleStyle(colors, isActive)]}
      onPress={onPress}
    />
  );
}

/** The search field, the grouping and the filters above the grid. */
export function LibraryControls({ results }) {
  const { t } = useTranslation();
  const { criteria, resultCount, updateCriteria, countResults } = results;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const filterCount = countFilters(criteria.filters);
  const setFilters = (filters) => updateCriteria({ filters });

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField
            placeholder={t("library.search")}
            value={criteria.query}
            style={styles.searchField}
            onChangeText={(query) => updateCriteria({ query })}
          />
          <FilterButton count={filterCount} onPress={() => setIsSheetVisible(true)} />
        </View>
        <SegmentedControl
          label={t("library.grouping")}
          options={GROUPINGS.map((value) => ({ value, label: t(`library.groupings.${value}`) }))}
          value={criteria.grouping}
          onChange={(grouping) => updateCriteria({ grouping })}
        />
      </View>
      <View style={styles.summary}>
        {(filterCount > 0 || criteria.query.trim() !== "") && (
          <ActiveFilters
            filters={criteria.filters}
            resultCount={resultCount}
            onChange={setFilters}
          />
        )}
      </View>
      <FilterSheet
        isVisible={isSheetVisible}
        filters={criteria.filters}
        countResults={countResults}
        onChange={setFilters}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  searchRow: { flexDirection: "row", gap: SPACING.sm },
  searchField: { flex: 1 },
  filterButton: { height: "auto", borderRadius: RADII.control, borderWidth: 1 },
  summary: { minHeight: SPACING.md, paddingVertical: SPACING.xs },
});
