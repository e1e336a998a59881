import { StyleSheet, View } from "react-native";
import { ChipRow } from "@/components/input/ChipRow";
import { TextField } from "@/components/input/TextField";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { SPACING } from "@/constants/theme";
import { useFormField } from "@/hooks/useFormField";
import { useTranslation } from "@/hooks/useTranslation";
import { ChoiceChips } from "./ChoiceChips";
import { FilterSection } from "./FilterSection";

/** A price range within one of `currencies`. */
export function PriceFilter({ control, currencies, currency, onCurrencyChange }) {
  const { t } = useTranslation();
  const minField = useFormField(control, "minPrice", "maxPrice");
  const maxField = useFormField(control, "maxPrice");
  const inputProps = { inputMode: "decimal", style: styles.field };

  return (
    <FilterSection icon={FIELD_ICONS.price} title={t("magnet.price")}>
      <ChipRow isFullBleed>
        <ChoiceChips
          role="radio"
          labels={currencies}
          isChecked={(code) => code === currency}
          onPress={onCurrencyChange}
        />
      </ChipRow>
      <View style={styles.range}>
        <TextField label={t("filters.minPrice")} {...inputProps} {...minField} />
        <TextField label={t("filters.maxPrice")} {...inputProps} {...maxField} />
      </View>
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: "row", gap: SPACING.sm },
  field: { flex: 1 },
});
