import { getTranslator } from "./translator";

test.each([
  ["en", "May 2023"],
  ["es", "Mayo de 2023"],
  ["ja", "2023年5月"],
  ["ko", "2023년 5월"],
])("a month heading in %s is %j", (language, expectedHeading) => {
  expect(getTranslator(language).formatMonth("2023-05-01")).toBe(expectedHeading);
});

test.each(["$& $1", "%{label}", "{{label}}"])("the user's text %j stays as typed", (label) => {
  expect(getTranslator("en").t("filters.remove", { label })).toBe(`Remove filter: ${label}`);
});

test.each([
  ["en", "Oct 11, 2025"],
  ["ja", "2025/10/11"],
])("a short date in %s is %s", (language, expectedText) => {
  expect(getTranslator(language).formatShortDate("2025-10-11")).toBe(expectedText);
});
