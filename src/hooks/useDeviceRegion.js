import { useLocales } from "expo-localization";

/** The number conventions and the currency of the phone's region, whatever the app's language. */
export function useDeviceRegion() {
  const [{ languageCode, regionCode, currencyCode }] = useLocales();
  return { locale: [languageCode, regionCode].filter(Boolean).join("-"), currencyCode };
}
