import { useState } from "react";
import { View } from "react-native";
import { PickerField } from "@/components/input/PickerField";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { toCalendarDate } from "@/domain/dates";
import { useFormField } from "@/hooks/useFormField";
import { useTranslation } from "@/hooks/useTranslation";
import { PurchaseDatePicker } from "./PurchaseDatePicker";
import { SuggestionRow } from "./SuggestionRow";

function listSuggestions(takenOn, { t, formatShortDate }) {
  const today = {
    value: toCalendarDate(new Date()),
    label: t("magnetEdit.today"),
    icon: "calendar-today",
  };
  if (!takenOn || takenOn >= today.value) {
    return [today];
  }
  const label = t("magnetEdit.photoDate", { date: formatShortDate(takenOn) });
  return [{ value: takenOn, label, icon: "camera-outline" }, today];
}

/** The `purchaseDate` field of a form. While empty it suggests today and the photo's `takenOn`. */
export function DateField({ control, takenOn, autoFocus }) {
  const translator = useTranslation();
  const { t, formatLongDate } = translator;
  const { value, errorMessage, onChangeText: setDate } = useFormField(control, "purchaseDate");
  const [isPickerVisible, setIsPickerVisible] = useState(autoFocus);

  return (
    <View>
      <PickerField
        label={t("magnet.date")}
        value={value ? formatLongDate(value) : ""}
        icon={FIELD_ICONS.date}
        errorMessage={errorMessage}
        clearLabel={t("magnetEdit.clearDate")}
        onPress={() => setIsPickerVisible(true)}
        onClear={() => setDate(null)}
      />
      {!value && (
        <SuggestionRow suggestions={listSuggestions(takenOn, translator)} onSelect={setDate} />
      )}
      <PurchaseDatePicker
        isVisible={isPickerVisible}
        title={t("magnet.date")}
        value={value}
        onChange={setDate}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
