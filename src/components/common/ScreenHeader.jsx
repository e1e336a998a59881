import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { AppText } from "./AppText";

export function ScreenHeader({ title, left, right }) {
  const [leftSize, handleLeftLayout] = useLayoutSize();
  const [rightSize, handleRightLayout] = useLayoutSize();
  // A spacer beside the narrower side centres the title, and shrinks first when the title is long.
  const widthDifference = (rightSize?.width ?? 0) - (leftSize?.width ?? 0);

  return (
    <View style={styles.header}>
      <View style={styles.side} onLayout={handleLeftLayout}>
        {left}
      </View>
      <View style={[styles.spacer, { width: Math.max(0, widthDifference) }]} />
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant="header"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.spacer, { width: Math.max(0, -widthDifference) }]} />
      <View style={styles.side} onLayout={handleRightLayout}>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", height: 56, paddingHorizontal: SPACING.sm },
  side: { flexDirection: "row", alignItems: "center", minWidth: SPACING.sm },
  spacer: { flexShrink: 10000 },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
