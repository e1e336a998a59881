import { StyleSheet, View } from "react-native";
import { ChipButton } from "@/components/button/ChipButton";
import { ChipRow } from "@/components/input/ChipRow";
import { SPACING } from "@/constants/theme";

/** Chips under a field, one for each of `suggestions`: `{ value, label, icon }`. */
export function SuggestionRow({ suggestions, onSelect }) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ChipRow isFullBleed>
        {suggestions.map(({ value, label, icon }) => (
          <ChipButton key={value} icon={icon} label={label} onPress={() => onSelect(value)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
