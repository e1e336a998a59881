import { DateSheet } from "@/components/sheet/DateSheet";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useTranslation } from "@/hooks/useTranslation";

function BrowserDateInput({ value, minimumDate, maximumDate, onChange }) {
  const { t } = useTranslation();
  const { colors, dark, fonts } = useAppTheme();

  return (
    <input
      type="date"
      required
      aria-label={t("magnet.date")}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      // The value is empty while a date is half typed.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: SPACING.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADII.control,
        background: colors.surface,
        color: colors.onSurface,
        colorScheme: dark ? "dark" : "light",
        fontFamily: fonts.bodyLarge.fontFamily,
        fontSize: fonts.bodyLarge.fontSize,
      }}
    />
  );
}

/** The preview's `DatePicker`: the sheet that iOS uses, around the browser's date input. */
export function BrowserDatePicker(pickerProps) {
  return <DateSheet {...pickerProps} DateInput={BrowserDateInput} />;
}
