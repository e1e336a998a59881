import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PickerField } from "@/components/input/PickerField";
import { TextField } from "@/components/input/TextField";
import { SPACING } from "@/constants/theme";
import { findTypedCurrency } from "@/domain/price";
import { useFormField } from "@/hooks/useFormField";
import { useTranslation } from "@/hooks/useTranslation";
import { CurrencySheet } from "./CurrencySheet";

/** The `price` and `currency` fields of a form. */
export function PriceFields({ control, autoFocus }) {
  const { t } = useTranslation();
  const { onChangeText: setPriceText, ...priceProps } = useFormField(control, "price", "currency");
  const {
    value: currency,
    errorMessage,
    onChangeText: setCurrency,
  } = useFormField(control, "currency");
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handlePriceChange(text) {
    setPriceText(text);
    const typedCurrency = findTypedCurrency(text);
    if (typedCurrency) {
      setCurrency(typedCurrency);
    }
  }

  return (
    <View style={styles.row}>
      <TextField
        label={t("magnet.price")}
        inputMode="decimal"
        autoFocus={autoFocus}
        style={styles.price}
        onChangeText={handlePriceChange}
        {...priceProps}
      />
      <PickerField
        label={t("magnet.currency")}
        value={currency ?? ""}
        icon="chevron-down"
        errorMessage={errorMessage}
        style={styles.currency}
        onPress={() => setIsSheetVisible(true)}
      />
      <CurrencySheet
        isVisible={isSheetVisible}
        value={currency}
        onChange={setCurrency}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  price: { flex: 5 },
  currency: { flex: 4 },
});
