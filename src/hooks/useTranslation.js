import { getTranslator } from "@/domain/translator";
import { useSettingsStore } from "@/stores/settingsStore";

export function useTranslation() {
  return getTranslator(useSettingsStore((settings) => settings.language));
}
