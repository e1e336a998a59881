import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { SPACING } from "@/constants/theme";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { IconBadge } from "./IconBadge";

/** A row of a card or a sheet. It is a button when it has `onPress`. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  hasChevron,
  ...rowProps
}) {
  const Container = rowProps.onPress ? AppPressable : View;

  return (
    <Container style={styles.row} {...rowProps}>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="footnote" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <AppIcon name="chevron-right" color="onSurfaceVariant" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
