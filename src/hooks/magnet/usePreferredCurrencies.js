import { useState } from "react";
import { listUsedCurrencies } from "@/domain/currencies";
import { useDeviceRegion } from "@/hooks/useDeviceRegion";
import { useCollectionStore } from "@/stores/collectionStore";
import { useSettingsStore } from "@/stores/settingsStore";

/** The codes of the last currency used, the collection's and the region's, as they were on mount. */
export function usePreferredCurrencies() {
  const { currencyCode: regionCurrency } = useDeviceRegion();
  const lastCurrency = useSettingsStore((settings) => settings.lastCurrency);
  const magnets = useCollectionStore((collection) => collection.magnets);
  const [codes] = useState(() =>
    [lastCurrency, ...listUsedCurrencies(magnets.values()), regionCurrency].filter(Boolean),
  );
  return codes;
}
