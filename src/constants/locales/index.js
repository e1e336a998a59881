import merge from "lodash/merge";
import boards from "./en/boards.json";
import capture from "./en/capture.json";
import common from "./en/common.json";
import library from "./en/library.json";
import purchases from "./en/purchases.json";
import sync from "./en/sync.json";
import es from "./es.json";
import ja from "./ja.json";
import ko from "./ko.json";
import zhHans from "./zh-Hans.json";
import zhHant from "./zh-Hant.json";

export const LOCALES = {
  en: merge({}, common, boards, capture, library, purchases, sync),
  "zh-Hans": zhHans,
  "zh-Hant": zhHant,
  ja,
  ko,
  es,
};
