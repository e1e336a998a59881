import { selectLanguage } from "./language";

test.each([
  ["es", { languageCode: "es", regionCode: "MX" }],
  ["zh-Hans", { languageCode: "zh", languageScriptCode: "Hans", regionCode: "HK" }],
  ["zh-Hans", { languageCode: "zh", languageScriptCode: null, regionCode: "SG" }],
  ["zh-Hant", { languageCode: "zh", languageScriptCode: null, regionCode: "TW" }],
  ["en", { languageCode: "fi", regionCode: "FI" }],
])("selects %s for %j", (expectedLanguage, deviceLocale) => {
  expect(selectLanguage([deviceLocale])).toBe(expectedLanguage);
});

test("skips an unsupported first preference", () => {
  expect(selectLanguage([{ languageCode: "ca" }, { languageCode: "es" }])).toBe("es");
});
