import mapValues from "lodash/mapValues";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { LOCALES } from "./index";

const PLACEHOLDER_PATTERN = /%\{\w+\}/g;
// Each of these particles has two forms, chosen by the last sound of the word before it.
const VARIABLE_PARTICLE_PATTERN = /%\{\w+\}[’”]?(은|는|이|가|을|를|과|와|으로|로)/;

const REQUIRED_ENGLISH_STRINGS = {
  "onboarding.startFresh": "Start fresh",
  "onboarding.importFromCloud": "Import from cloud",
  "library.emptyTitle": "No magnets yet",
  "filters.notOnBoard": "Not on any board",
  "review.saveSelected": "Save selected (%{count})",
  "review.defaultName": "Magnet %{date}",
  "boards.emptyTitle": "Create your first board",
  "boardEditor.remove": "Remove from board",
  "upgrade.tiers.collector.title": "Collector",
  "sync.status.offline": "Offline – changes will sync later.",
  "import.stopped.cloudNoAccount.title": "Sign in to your account in device settings",
  "import.stopped.cloudOffline.title": "Connect to the internet",
  "import.stopped.cloudEmpty.title": "No collection found – finish syncing on your original device",
};

function listEntries(messages, keyPrefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[`${keyPrefix}${key}`, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

/** Returns the strings of `language` by dotted key. */
function getStrings(language) {
  return Object.fromEntries(listEntries(LOCALES[language]));
}

function listKeys(language) {
  return Object.keys(getStrings(language)).sort();
}

function getPlaceholders(language) {
  return mapValues(getStrings(language), (text) => (text.match(PLACEHOLDER_PATTERN) ?? []).sort());
}

test("every language in the picker has a locale", () => {
  expect(Object.keys(LOCALES)).toEqual(Object.keys(LANGUAGE_NAMES));
});

describe.each(Object.keys(LOCALES).filter((language) => language !== "en"))("%s", (language) => {
  test("has the same keys as English", () => {
    expect(listKeys(language)).toEqual(listKeys("en"));
  });

  test("has the same placeholders as English in every string", () => {
    expect(getPlaceholders(language)).toEqual(getPlaceholders("en"));
  });
});

test("English keeps the required strings exactly", () => {
  expect(getStrings("en")).toMatchObject(REQUIRED_ENGLISH_STRINGS);
});

test("Korean has no particle whose form depends on a placeholder's value", () => {
  const strings = Object.values(getStrings("ko"));

  expect(strings.filter((text) => VARIABLE_PARTICLE_PATTERN.test(text))).toEqual([]);
});
