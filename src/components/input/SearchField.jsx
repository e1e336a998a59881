import { StyleSheet, TextInput, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { AppIcon } from "@/components/common/AppIcon";
import { COMPACT_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useTranslation } from "@/hooks/useTranslation";

export function SearchField({ placeholder, value, onChangeText, style }) {
  const { t } = useTranslation();
  const { colors, typography } = useAppTheme();
  // A line height would move the text off centre in an iOS input.
  const { lineHeight, ...font } = typography.body;
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View style={[styles.field, surfaceStyle, style]}>
      <AppIcon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.input, font, { color: colors.onSurface }]}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          size="small"
          color="onSurfaceVariant"
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
