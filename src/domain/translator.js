import { I18n } from "i18n-js";
import memoize from "lodash/memoize";
import once from "lodash/once";
import upperFirst from "lodash/upperFirst";
import { CJK_LANGUAGES } from "@/constants/languages";
import { LOCALES } from "@/constants/locales";

// Creating an Intl formatter is slow on Hermes, so each is created once, when first used.
function createDateFormatter(language, options) {
  const getFormat = once(() => new Intl.DateTimeFormat(language, options));
  return (date) => getFormat().format(date);
}

// Formatting in UTC keeps the day the same when the phone changes time zone while the app runs.
function createCalendarFormatter(language, options) {
  const formatDate = createDateFormatter(language, {
    ...options,
    year: "numeric",
    timeZone: "UTC",
  });
  return (calendarDate) => formatDate(new Date(calendarDate));
}

function createTranslator(language) {
  const i18n = new I18n(LOCALES, { locale: language, enableFallback: true });
  const t = (key, values) => i18n.t(key, values);
  const formatMonth = createCalendarFormatter(language, { month: "long" });
  // A "short" month is as long as a "long" one in these languages.
  const shortMonth = CJK_LANGUAGES.includes(language) ? "numeric" : "short";
  return {
    language,
    t,
    translateError: (error, defaultValue = t("errors.unknown")) =>
      t(`errors.${error.code}`, { defaultValue }),
    formatLongDate: createCalendarFormatter(language, { month: "long", day: "numeric" }),
    formatShortDate: createCalendarFormatter(language, { month: shortMonth, day: "numeric" }),
    // A month stands alone as a heading, and Spanish writes its name in lower case.
    formatMonth: (calendarDate) => upperFirst(formatMonth(calendarDate)),
    formatTime: createDateFormatter(language, { hour: "numeric", minute: "2-digit" }),
  };
}

/** Returns the text functions for `language`. `formatTime` takes a Date, the others calendar dates. */
export const getTranslator = memoize(createTranslator);
