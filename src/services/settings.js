import attempt from "lodash/attempt";
import isPlainObject from "lodash/isPlainObject";
import pLimit from "p-limit";
import { z } from "zod";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { APPEARANCES } from "@/constants/theme";
import { createEmitter } from "@/utils/emitter";

export const SETTINGS_KEY = "lodestone.settings";

// An invalid field takes its default alone. Unknown fields, from a later release, are kept.
function createSettingsSchema(deviceLanguage) {
  return z.looseObject({
    language: z.enum(Object.keys(LANGUAGE_NAMES)).catch(deviceLanguage),
    appearance: z.enum(APPEARANCES).catch("system"),
    onboardingCompleted: z.boolean().catch(false),
    lastCurrency: z.string().nullable().catch(null),
    syncEnabled: z.boolean().catch(true),
    lastSyncAt: z.iso.datetime().nullable().catch(null),
    collectorUnlocked: z.boolean().catch(false),
    receiptId: z.string().nullable().catch(null),
  });
}

export async function createSettingsService({ settingsStorage, deviceLanguage }) {
  const schema = createSettingsSchema(deviceLanguage);
  const emitter = createEmitter();
  const enqueueTask = pLimit(1);

  const storedValue = attempt(JSON.parse, await settingsStorage.getItem(SETTINGS_KEY));
  let settings = schema.parse(isPlainObject(storedValue) ? storedValue : {});

  async function writeSettings(changes) {
    const nextSettings = schema.parse({ ...settings, ...changes });
    await settingsStorage.setItem(SETTINGS_KEY, JSON.stringify(nextSettings));
    settings = nextSettings;
    emitter.emit(settings);
  }

  return {
    getSettings: () => settings,
    /** Resolves once `changes` are persisted. */
    updateSettings: (changes) => enqueueTask(writeSettings, changes),
    subscribe: emitter.subscribe,
  };
}
