import xor from "lodash/xor";
import { StyleSheet } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { AppText } from "@/components/common/AppText";
import { CheckboxRow } from "@/components/input/CheckboxRow";
import { ChipRow } from "@/components/input/ChipRow";
import { FormLayout } from "@/components/input/FormLayout";
import { SheetModal } from "@/components/sheet/SheetModal";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { SPACING } from "@/constants/theme";
import { useFilterForm } from "@/hooks/library/useFilterForm";
import { useTranslation } from "@/hooks/useTranslation";
import { ChoiceChips } from "./ChoiceChips";
import { FilterSection } from "./FilterSection";
import { PlaceFilter } from "./PlaceFilter";
import { PriceFilter } from "./PriceFilter";

function FilterForm({ filters, countResults, onSubmit }) {
  const { t } = useTranslation();
  const { control, options, values, draftFilters, setValue, handleSubmit, resetFilters } =
    useFilterForm(filters);
  const applyLabel = draftFilters
    ? t("filters.showCount", { count: countResults(draftFilters) })
    : t("filters.show");

  const footer = (
    <>
      <AppButton
        variant="neutral"
        label={t("filters.reset")}
        style={styles.reset}
        onPress={resetFilters}
      />
      <AppButton label={applyLabel} style={styles.apply} onPress={handleSubmit(onSubmit)} />
    </>
  );

  return (
    <FormLayout isInSheet footer={footer}>
      {options.places.length > 0 && (
        <PlaceFilter
          places={options.places}
          selectedLabels={values.places}
          onChange={(places) => setValue("places", places)}
        />
      )}
      {options.years.length > 0 && (
        <FilterSection icon={FIELD_ICONS.date} title={t("filters.year")}>
          <ChipRow isFullBleed>
            <ChoiceChips
              labels={options.years}
              isChecked={(year) => values.years.includes(year)}
              onPress={(year) => setValue("years", xor(values.years, [year]))}
            />
          </ChipRow>
        </FilterSection>
      )}
      {options.currencies.length > 0 && (
        <PriceFilter
          control={control}
          currencies={options.currencies}
          currency={values.currency}
          onCurrencyChange={(currency) => setValue("currency", currency)}
        />
      )}
      <CheckboxRow
        label={t("filters.notOnBoard")}
        isChecked={values.isNotOnBoard}
        onChange={(isChecked) => setValue("isNotOnBoard", isChecked)}
      />
      {Object.values(options).some((choices) => choices.length === 0) && (
        <AppText variant="footnote" color="onSurfaceVariant">
          {t("filters.needsDetails")}
        </AppText>
      )}
    </FormLayout>
  );
}

/** `countResults(filters)` returns how many magnets the Library would show. */
export function FilterSheet({ isVisible, filters, countResults, onChange, onClose }) {
  const { t } = useTranslation();

  function applyFilters(nextFilters) {
    onChange(nextFilters);
    onClose();
  }

  return (
    <SheetModal isFullHeight isVisible={isVisible} title={t("filters.title")} onClose={onClose}>
      <FilterForm filters={filters} countResults={countResults} onSubmit={applyFilters} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  reset: { maxWidth: "45%", paddingHorizontal: SPACING.lg },
  apply: { flex: 1 },
});
