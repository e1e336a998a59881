import without from "lodash/without";
import { StyleSheet } from "react-native";
import { ChipButton } from "@/components/button/ChipButton";
import { AppText } from "@/components/common/AppText";
import { ChipRow } from "@/components/input/ChipRow";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { hasPriceRange } from "@/domain/filters";
import { formatMoney } from "@/domain/price";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/hooks/useTranslation";

function formatPriceRange({ minPrice, maxPrice, currency }, { t, language }) {
  const formatPrice = (price) => formatMoney(price, currency, language);
  if (maxPrice === null) {
    return t("filters.priceFrom", { min: formatPrice(minPrice) });
  }
  if (minPrice === null) {
    return t("filters.priceUpTo", { max: formatPrice(maxPrice) });
  }
  return t("filters.priceBetween", { min: formatPrice(minPrice), max: formatPrice(maxPrice) });
}

/** Returns a chip for each active filter, with the `changes` to `filters` that remove it. */
function listChips(filters, translator) {
  const { places, years, isNotOnBoard } = filters;
  return [
    ...places.map((place) => ({ label: place, changes: { places: without(places, place) } })),
    ...years.map((year) => ({ label: year, changes: { years: without(years, year) } })),
    hasPriceRange(filters) && {
      label: formatPriceRange(filters, translator),
      changes: { minPrice: null, maxPrice: null },
    },
    isNotOnBoard && { label: translator.t("filters.notOnBoard"), changes: { isNotOnBoard: false } },
  ].filter(Boolean);
}

export function ActiveFilters({ filters, resultCount, onChange }) {
  const translator = useTranslation();
  const { t } = translator;
  const countText = t("library.resultCount", { count: resultCount });
  useAnnouncement(countText);

  return (
    <ChipRow>
      <AppText
        variant="label"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.resultCount}
      >
        {countText}
      </AppText>
      {listChips(filters, translator).map(({ label, changes }, index) => (
        <ChipButton
          key={index}
          isActive
          label={label}
          aria-label={t("filters.remove", { label })}
          trailingIcon="close"
          onPress={() => onChange({ ...filters, ...changes })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  resultCount: { padding: SPACING.xs },
});
