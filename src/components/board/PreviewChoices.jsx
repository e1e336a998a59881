import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { AppPressable } from "@/components/button/AppPressable";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { BoardPreview } from "./BoardPreview";
import { getBoardRadius } from "./BoardSurface";

const GUTTER = SPACING.md;
const RING_WIDTH = 2;
const RING_INSET = 5;

/** A grid of small boards. An option is `{ key, label, background, entries }`. */
export function PreviewChoices({ options, columnCount, selectedKey, onSelect }) {
  const { colors } = useAppTheme();
  const cellWidth = Math.floor((useSafeAreaFrame().width - 2 * GUTTER) / columnCount);
  const previewWidth = cellWidth - 2 * RING_INSET;
  const borderRadius = getBoardRadius(previewWidth) + RING_INSET;

  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.key === selectedKey;
        const borderColor = isSelected ? colors.primary : "transparent";
        return (
          <AppPressable
            key={option.key}
            role="radio"
            aria-checked={isSelected}
            style={[styles.cell, { width: cellWidth }]}
            onPress={() => onSelect(option)}
          >
            <View style={[styles.ring, { borderRadius, borderColor }]}>
              <BoardPreview
                background={option.background}
                entries={option.entries}
                width={previewWidth}
              />
            </View>
            <AppText
              variant="captionStrong"
              color={isSelected ? "primary" : "onSurface"}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm, paddingHorizontal: GUTTER },
  cell: { gap: SPACING.xs },
  ring: { padding: RING_INSET - RING_WIDTH, borderWidth: RING_WIDTH },
});
