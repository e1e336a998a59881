import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

/** The status line under Review's photo. `action` sits beside it. */
export function PanelHeading({ title, message, isWarning, action }) {
  useAnnouncement(title);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant="section" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="footnote"
          color={isWarning ? "error" : "onSurfaceVariant"}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  text: { flex: 1, paddingHorizontal: SPACING.sm },
});
