import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";
import { toCalendarDate, toLocalDate } from "@/domain/dates";
import { useTranslation } from "@/hooks/useTranslation";

// The library's component would reset the open dialog's date whenever a callback prop changed.
export function AndroidDatePicker({
  isVisible,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();

  const openDialog = useEffectEvent(() => {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      value: toLocalDate(value ?? maximumDate),
      minimumDate: toLocalDate(minimumDate),
      maximumDate: toLocalDate(maximumDate),
      startOnYearSelection: value === null,
      positiveButton: { label: t("magnet.useDate") },
      negativeButton: { label: t("common.cancel") },
      onValueChange: (event, date) => {
        onChange(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    if (isVisible) {
      openDialog();
    }
  }, [isVisible]);

  return null;
}
