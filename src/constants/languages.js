/** Each language's name in that language, by BCP 47 tag. */
export const LANGUAGE_NAMES = {
  en: "English",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  ja: "日本語",
  ko: "한국어",
  es: "Español",
};

/** Languages whose script the app's font lacks. */
export const SYSTEM_FONT_LANGUAGES = ["zh-Hans", "zh-Hant", "ja", "ko"];
