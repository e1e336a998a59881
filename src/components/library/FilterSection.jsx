import { StyleSheet, View } from "react-native";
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

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  title: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
