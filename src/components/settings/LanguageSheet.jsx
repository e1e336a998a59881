import { OptionSheet } from "@/components/sheet/OptionSheet";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { useSettingsUpdate } from "@/hooks/useSettingsUpdate";
import { useTranslation } from "@/hooks/useTranslation";

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function LanguageSheet({ isVisible, onClose }) {
  const { t, language } = useTranslation();
  const updateSettings = useSettingsUpdate();

  return (
    <OptionSheet
      isVisible={isVisible}
      title={t("settings.language")}
      options={OPTIONS}
      value={language}
      onChange={(value) => updateSettings({ language: value })}
      onClose={onClose}
    />
  );
}
