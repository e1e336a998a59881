import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

/** An outlined input on a surface, with `errorMessage` beneath it. Other props go to Paper. */
export function TextField({ label, errorMessage, style, inputStyle, ...inputProps }) {
  const { colors } = useAppTheme();

  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(errorMessage)}
        style={[{ backgroundColor: colors.surface }, inputStyle]}
        {...inputProps}
      />
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
