import { create } from "zustand";

/** The persisted settings. Change them with `services.settings.updateSettings`. */
export const useSettingsStore = create(() => ({ language: "en", appearance: "system" }));

/** Fills the store from the settings service and keeps it current. */
export function connectSettingsStore(settings) {
  useSettingsStore.setState(settings.getSettings(), true);
  settings.subscribe((nextSettings) => useSettingsStore.setState(nextSettings, true));
}
