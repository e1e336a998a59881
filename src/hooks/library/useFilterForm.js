import { zodResolver } from "@hookform/resolvers/zod";
import sortBy from "lodash/sortBy";
import union from "lodash/union";
import { useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import { listUsedCurrencies } from "@/domain/currencies";
import { EMPTY_FILTERS, listYears } from "@/domain/filters";
import { createFilterFormSchema } from "@/domain/formSchemas";
import { formatPriceInput } from "@/domain/price";
import { useRecentPlaces } from "@/hooks/magnet/useRecentPlaces";
import { useDeviceRegion } from "@/hooks/useDeviceRegion";
import { useCollectionStore } from "@/stores/collectionStore";

// An active choice stays on offer after its last magnet has gone, so that it can be removed.
function useFilterOptions({ years, currency }) {
  const magnetsById = useCollectionStore((collection) => collection.magnets);
  const recentPlaces = useRecentPlaces();

  return useMemo(() => {
    const magnets = [...magnetsById.values()];
    return {
      places: sortBy(recentPlaces, (place) => -place.magnets.length),
      years: union(listYears(magnets), years),
      currencies: union(listUsedCurrencies(magnets), currency ? [currency] : []),
    };
  }, [magnetsById, recentPlaces, years, currency]);
}

/** Edits a copy of `filters`. `draftFilters` is undefined while a typed price is invalid. */
export function useFilterForm(filters) {
  const { locale } = useDeviceRegion();
  const options = useFilterOptions(filters);
  const schema = useMemo(() => createFilterFormSchema(locale), [locale]);

  function toFormValues({ minPrice, maxPrice, currency, ...otherFilters }) {
    return {
      ...otherFilters,
      minPrice: formatPriceInput(minPrice, locale),
      maxPrice: formatPriceInput(maxPrice, locale),
      currency: currency ?? options.currencies[0] ?? null,
    };
  }

  const { control, handleSubmit, reset, setValue } = useForm({
    mode: "onTouched",
    resolver: zodResolver(schema),
    defaultValues: toFormValues(filters),
  });
  const values = useWatch({ control });

  return {
    control,
    options,
    values,
    draftFilters: schema.safeParse(values).data,
    setValue,
    handleSubmit,
    resetFilters: () => reset(toFormValues(EMPTY_FILTERS)),
  };
}
