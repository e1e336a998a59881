import times from "lodash/times";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { SectionCard } from "@/components/common/SectionCard";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { GRID_CARD_PADDING, GRID_GUTTER, useGridLayout } from "@/hooks/library/useGridLayout";
import { usePulsingOpacity } from "@/hooks/usePulsingOpacity";

const ROW_COUNT = 3;

/** Stands in for the grid while the collection is indexed. */
export function GridSkeleton() {
  const fill = { backgroundColor: useAppTheme().colors.outlineVariant };
  const { columnCount } = useGridLayout();
  const opacity = usePulsingOpacity();

  return (
    <SectionCard aria-hidden style={styles.card}>
      <Animated.View style={{ opacity }}>
        <View style={[styles.title, fill]} />
        {times(ROW_COUNT, (rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {times(columnCount, (columnIndex) => (
              <View key={columnIndex} style={styles.tile}>
                <View style={[styles.image, fill]} />
                <View style={[styles.name, fill]} />
              </View>
            ))}
          </View>
        ))}
      </Animated.View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GRID_GUTTER, padding: GRID_CARD_PADDING },
  title: { width: "40%", height: SPACING.lg, margin: SPACING.sm, borderRadius: RADII.pill },
  row: { flexDirection: "row" },
  tile: { flex: 1, gap: SPACING.md, padding: SPACING.sm, paddingBottom: SPACING.xl },
  image: { aspectRatio: 1, borderRadius: RADII.control },
  name: { height: SPACING.md, marginHorizontal: SPACING.md, borderRadius: RADII.pill },
});
