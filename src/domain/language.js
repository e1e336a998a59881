import { LANGUAGE_NAMES } from "@/constants/languages";

const TRADITIONAL_CHINESE_REGIONS = ["TW", "HK", "MO"];

function getLanguageTag({ languageCode, languageScriptCode, regionCode }) {
  if (languageCode !== "zh") {
    return languageCode;
  }
  const regionScriptCode = TRADITIONAL_CHINESE_REGIONS.includes(regionCode) ? "Hant" : "Hans";
  return `zh-${languageScriptCode ?? regionScriptCode}`;
}

/** Returns the first supported language among the device's preferred locales, or English. */
export function selectLanguage(deviceLocales) {
  return deviceLocales.map(getLanguageTag).find((tag) => tag in LANGUAGE_NAMES) ?? "en";
}
