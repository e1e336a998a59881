import { useState } from "react";
import { View } from "react-native";
import { ChipButton } from "@/components/button/ChipButton";
import { ChipRow } from "@/components/input/ChipRow";
import { PickerField } from "@/components/input/PickerField";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { toCalendarDate } from "@/domain/dates";
import { useFormField } from "@/hooks/useFormField";
import { useTranslation } from "@/hooks/useTranslation";
import { PurchaseDatePicker } from "./PurchaseDatePicker";

/** The `purchaseDate` field of a form. While empty it suggests today and the photo's `takenOn`. */
export function DateField({ control, takenOn, autoFocus }) {
  const { t, formatLongDate, formatShortDate } = useTranslation();
  const { value, errorMessage, onChangeText: setDate } = useFormField(control, "purchaseDate");
  const [isPickerVisible, setIsPickerVisible] = useState(autoFocus);
  const today = toCalendarDate(new Date());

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
        <ChipRow isUnderField>
          {takenOn && takenOn < today ? (
            <ChipButton
              icon="camera-outline"
              label={t("magnetEdit.photoDate", { date: formatShortDate(takenOn) })}
              onPress={() => setDate(takenOn)}
            />
          ) : null}
          <ChipButton
            icon="calendar-today"
            label={t("magnetEdit.today")}
            onPress={() => setDate(today)}
          />
        </ChipRow>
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
