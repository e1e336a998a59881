import { StyleSheet } from "react-native";
import { SPACING, WORDMARK_FONT_FAMILY } from "@/constants/theme";
import { AppText } from "./AppText";

/** A product name in the script typeface. */
export function Wordmark({ children }) {
  return (
    <AppText
      role="heading"
      color="primary"
      align="center"
      allowFontScaling={false}
      style={styles.wordmark}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    fontFamily: WORDMARK_FONT_FAMILY,
    fontWeight: "normal",
    fontSize: 40,
    lineHeight: 68,
    paddingHorizontal: SPACING.sm,
  },
});
