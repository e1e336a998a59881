import { createMemorySettingsStorage } from "../../test/memorySettingsStorage";
import { createSettingsService, SETTINGS_KEY } from "./settings";

let settingsStorage;

beforeEach(() => {
  settingsStorage = createMemorySettingsStorage();
});

function loadSettings() {
  return createSettingsService({ settingsStorage, deviceLanguage: "ja" });
}

test("the first language is the device's", async () => {
  const settings = await loadSettings();

  expect(settings.getSettings().language).toBe("ja");
});

test("concurrent updates are all persisted", async () => {
  const { updateSettings } = await loadSettings();

  await Promise.all([updateSettings({ language: "es" }), updateSettings({ appearance: "dark" })]);

  const reloadedSettings = await loadSettings();
  expect(reloadedSettings.getSettings()).toMatchObject({ language: "es", appearance: "dark" });
});

test("an invalid field does not reset the others", async () => {
  await settingsStorage.setItem(SETTINGS_KEY, '{"appearance":"sepia","collectorUnlocked":true}');

  const settings = await loadSettings();

  expect(settings.getSettings()).toMatchObject({ appearance: "system", collectorUnlocked: true });
});

test("malformed JSON gives the defaults", async () => {
  await settingsStorage.setItem(SETTINGS_KEY, '{"appear');

  const settings = await loadSettings();

  expect(settings.getSettings().appearance).toBe("system");
});

test("a failed write leaves the settings unchanged", async () => {
  const settings = await loadSettings();
  jest.spyOn(settingsStorage, "setItem").mockRejectedValue(new Error("I/O error"));

  await expect(settings.updateSettings({ language: "es" })).rejects.toThrow("I/O error");

  expect(settings.getSettings().language).toBe("ja");
});
