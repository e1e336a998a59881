import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";

/** A line of chips that scrolls sideways. With `isUnderField` it extends over the form's gutters. */
export function ChipRow({ isUnderField, children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, isUnderField && styles.underField]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  underField: { marginTop: SPACING.xs, marginBottom: -SPACING.sm, marginHorizontal: -SPACING.lg },
  content: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
