import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { IconButton } from "@/components/button/IconButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { ICON_SIZES, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useTranslation } from "@/hooks/useTranslation";
import { TextField } from "./TextField";

// Paper leaves this much room above the outline for the floating label.
const LABEL_CLEARANCE = 6;

/** Looks like a `TextField` and opens a picker. With `onClear`, a `value` gets a clear button. */
export function PickerField({
  label,
  value,
  icon,
  errorMessage,
  clearLabel,
  style,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const { fonts } = useAppTheme();
  const isClearable = Boolean(value && onClear);

  function renderValue({ style: inputStyle, onLayout }) {
    const { height } = StyleSheet.flatten(inputStyle);
    return (
      <View style={[styles.content, { minHeight: height }]} onLayout={onLayout}>
        <AppText numberOfLines={1} adjustsFontSizeToFit style={[fonts.bodyLarge, styles.value]}>
          {value}
        </AppText>
        <View style={styles.icon}>
          {!isClearable && <AppIcon name={icon} color="onSurfaceVariant" />}
        </View>
      </View>
    );
  }

  return (
    <View style={style}>
      <AppPressable
        aria-label={value ? t("magnet.fieldWithValue", { label, value }) : label}
        accessibilityHint={errorMessage}
        onPress={onPress}
      >
        <TextField label={label} value={value} errorMessage={errorMessage} render={renderValue} />
      </AppPressable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          size="small"
          color="onSurfaceVariant"
          label={clearLabel}
          style={styles.clear}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  value: { flex: 1 },
  icon: { width: ICON_SIZES.medium },
  clear: {
    position: "absolute",
    right: 0,
    top: LABEL_CLEARANCE,
    height: TOUCH_TARGET_SIZE + SPACING.xs,
  },
});
