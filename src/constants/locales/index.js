import merge from "lodash/merge";
import boards from "./en/boards.json";
import capture from "./en/capture.json";
import common from "./en/common.json";
import library from "./en/library.json";
import purchases from "./en/purchases.json";
import sync from "./en/sync.json";

export const LOCALES = { en: merge({}, common, boards, capture, library, purchases, sync) };
