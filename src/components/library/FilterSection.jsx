import { StyleSheet, View } from "react-native";
import { ChipButton } from "@/components/button/ChipButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";

export function FilterSection({ icon, title, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.title}>
        <AppIcon name={icon} size="small" color="primary" />
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** A wrapping group of chips, one for each of `labels`. `children` follow the last chip. */
export function ChoiceChips({ labels, role = "checkbox", isChecked, onPress, children }) {
  return (
    <View style={styles.chips}>
      {labels.map((label) => (
        <ChipButton
          key={label}
          role={role}
          aria-checked={isChecked(label)}
          label={label}
          icon={isChecked(label) ? "check" : undefined}
          isActive={isChecked(label)}
          onPress={() => onPress(label)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  title: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
