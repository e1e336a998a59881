import en from "./en.json";
import es from "./es.json";
import ja from "./ja.json";
import ko from "./ko.json";
import zhHans from "./zh-Hans.json";
import zhHant from "./zh-Hant.json";

export const LOCALES = { en, "zh-Hans": zhHans, "zh-Hant": zhHant, ja, ko, es };
