import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { ListRow } from "@/components/common/ListRow";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";

/** A ListRow with buttons below its text. Each of `buttons` holds the props of an AppButton. */
export function ActionRow({ buttons, ...rowProps }) {
  return (
    <View>
      <ListRow {...rowProps} />
      <View style={styles.buttons}>
        {buttons.map((buttonProps) => (
          <AppButton key={buttonProps.label} style={styles.button} {...buttonProps} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  button: {
    flexGrow: 1,
    minWidth: "42%",
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
