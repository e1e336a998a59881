import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { SPACING } from "@/constants/theme";
import { useTranslation } from "@/hooks/useTranslation";
import { SheetModal } from "./SheetModal";

function DateForm({ DateInput, value, minimumDate, maximumDate, onChange, onClose }) {
  const { t } = useTranslation();
  const [draftDate, setDraftDate] = useState(value ?? maximumDate);

  function confirmDate() {
    onChange(draftDate);
    onClose();
  }

  return (
    <View style={styles.form}>
      <DateInput
        value={draftDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={setDraftDate}
      />
      <AppButton label={t("magnet.useDate")} onPress={confirmDate} />
    </View>
  );
}

/** A `DatePicker` built on `DateInput`, an inline control that has no buttons of its own. */
export function DateSheet({ isVisible, title, onClose, ...formProps }) {
  return (
    <SheetModal hasDraggableContent isVisible={isVisible} title={title} onClose={onClose}>
      <DateForm {...formProps} onClose={onClose} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
