import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";

/** A line of chips that scrolls sideways. With `isFullBleed` it extends over its parent's gutters. */
export function ChipRow({ isFullBleed, children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, isFullBleed && styles.fullBleed]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  fullBleed: { marginHorizontal: -SPACING.lg },
  content: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
