import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

/** An outlined input, over its `errorMessage` and `counter`. Other props go to Paper. */
export function TextField({ label, errorMessage, counter, style, ...inputProps }) {
  const { colors } = useAppTheme();

  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(errorMessage)}
        style={{ backgroundColor: colors.surface }}
        {...inputProps}
      />
      <View style={styles.notes}>
        {errorMessage ? (
          <AppText role="alert" variant="caption" color="error" style={[styles.note, styles.error]}>
            {errorMessage}
          </AppText>
        ) : null}
        {counter ? (
          <AppText
            variant="caption"
            color={errorMessage ? "error" : "onSurfaceVariant"}
            style={styles.note}
          >
            {counter}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: "row", justifyContent: "flex-end" },
  error: { flex: 1 },
  note: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
