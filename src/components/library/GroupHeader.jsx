import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { AppText } from "@/components/common/AppText";
import { CheckMark } from "@/components/common/CheckMark";
import { COMPACT_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useTranslation } from "@/hooks/useTranslation";

function getGroupTitle({ key, label }, grouping, { t, formatMonth }) {
  if (grouping === "month") {
    return key ? formatMonth(`${key}-01`) : t("library.noDate");
  }
  if (grouping === "place") {
    return key ? label : t("library.noPlace");
  }
  return t("library.recentlyAdded");
}

function GroupCheckbox({ title, magnets, selection }) {
  const { t } = useTranslation();
  const isChecked = magnets.every(({ id }) => selection.selectedIds.has(id));

  return (
    <AppPressable
      role="checkbox"
      aria-label={t("selection.selectGroup", { title })}
      aria-checked={isChecked}
      style={styles.checkbox}
      onPress={() => selection.toggleMagnets(magnets.map(({ id }) => id))}
    >
      <CheckMark isChecked={isChecked} />
    </AppPressable>
  );
}

/** The top of a group's card. */
export function GroupHeader({ group, grouping, selection }) {
  const translator = useTranslation();
  const { colors } = useAppTheme();
  const title = getGroupTitle(group, grouping, translator);

  return (
    <View style={[styles.header, { backgroundColor: colors.surface }]}>
      {selection.isSelecting && (
        <GroupCheckbox title={title} magnets={group.magnets} selection={selection} />
      )}
      <AppText role="heading" variant="section" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant="footnote"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {translator.t("common.magnetCount", { count: group.magnets.length })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  title: { flex: 1, minWidth: 0, marginRight: SPACING.sm, marginVertical: SPACING.sm },
  checkbox: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginLeft: -SPACING.sm,
  },
});
