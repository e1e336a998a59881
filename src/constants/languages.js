/** Each language's name in that language, by BCP 47 tag. */
export const LANGUAGE_NAMES = {
  en: "English",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  ja: "日本語",
  ko: "한국어",
  es: "Español",
};

export const CJK_LANGUAGES = ["zh-Hans", "zh-Hant", "ja", "ko"];
