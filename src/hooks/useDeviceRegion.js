import { useLocales } from "expo-localization";
import { selectNumberLocale } from "@/domain/price";

/** The number conventions and the currency of the phone's region, whatever the app's language. */
export function useDeviceRegion() {
  const [deviceLocale] = useLocales();
  return { locale: selectNumberLocale(deviceLocale), currencyCode: deviceLocale.currencyCode };
}
