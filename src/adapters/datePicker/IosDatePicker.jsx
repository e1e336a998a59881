import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";
import { DateSheet } from "@/components/sheet/DateSheet";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { toCalendarDate, toLocalDate } from "@/domain/dates";
import { useTranslation } from "@/hooks/useTranslation";

// The wheels reach any year with a flick, and follow `locale`, which the calendar does only in part.
function DateWheels({ value, minimumDate, maximumDate, onChange }) {
  const { language } = useTranslation();
  const { dark } = useAppTheme();

  return (
    <DateTimePicker
      testID="date-wheels"
      display="spinner"
      locale={language}
      themeVariant={dark ? "dark" : "light"}
      value={toLocalDate(value)}
      minimumDate={toLocalDate(minimumDate)}
      maximumDate={toLocalDate(maximumDate)}
      style={styles.wheels}
      onValueChange={(event, date) => onChange(toCalendarDate(date))}
    />
  );
}

export function IosDatePicker(pickerProps) {
  return <DateSheet {...pickerProps} DateInput={DateWheels} />;
}

const styles = StyleSheet.create({
  wheels: { alignSelf: "center" },
});
