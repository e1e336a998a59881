import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { GRID_CARD_PADDING } from "@/hooks/library/useGridLayout";

/** One row of a group's card. The card is sliced into rows so that the list can recycle them. */
export function GridRow({ isLastRow, children }) {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.row, isLastRow && styles.lastRow, { backgroundColor: colors.surface }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap closes the gap that rounding to pixels can leave between two slices.
  row: { flexDirection: "row", marginTop: -1, paddingHorizontal: GRID_CARD_PADDING },
  lastRow: {
    marginBottom: SPACING.md,
    paddingBottom: GRID_CARD_PADDING,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
