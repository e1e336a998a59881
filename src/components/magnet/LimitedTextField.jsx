import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { TextField } from "@/components/input/TextField";
import { SPACING } from "@/constants/theme";
import { countCharacters } from "@/domain/schemas";

const COUNTER_THRESHOLD_RATIO = 0.9;

/**
 * A `TextField` that shows a counter near `characterLimit`. It never cuts the text: the native
 * `maxLength` splits emoji and interrupts Chinese, Japanese and Korean composition.
 */
export function LimitedTextField({ characterLimit, ...fieldProps }) {
  const characterCount = countCharacters(fieldProps.value.trim());

  return (
    <View>
      <TextField {...fieldProps} />
      {characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO && (
        <AppText
          variant="caption"
          color={characterCount > characterLimit ? "error" : "onSurfaceVariant"}
          align="right"
          style={styles.counter}
        >
          {`${characterCount} / ${characterLimit}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
