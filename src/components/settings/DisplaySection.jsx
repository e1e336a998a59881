import { ListRow } from "@/components/common/ListRow";
import { ListSection } from "@/components/common/ListSection";
import { OptionSheet } from "@/components/sheet/OptionSheet";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { APPEARANCES } from "@/constants/theme";
import { useOpenOverlay } from "@/hooks/useOpenOverlay";
import { useSettingsUpdate } from "@/hooks/useSettingsUpdate";
import { useTranslation } from "@/hooks/useTranslation";
import { useSettingsStore } from "@/stores/settingsStore";
import { LanguageSheet } from "./LanguageSheet";

const APPEARANCE_ICONS = {
  system: "cellphone",
  light: "white-balance-sunny",
  dark: "weather-night",
};

export function DisplaySection() {
  const { t, language } = useTranslation();
  const updateSettings = useSettingsUpdate();
  const appearance = useSettingsStore((settings) => settings.appearance);
  const { openOverlay, getOverlayProps } = useOpenOverlay();

  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    label: t(`settings.appearances.${value}`),
    icon: APPEARANCE_ICONS[value],
  }));

  return (
    <>
      <ListSection title={t("settings.display")}>
        <ListRow
          icon="web"
          title={t("settings.language")}
          subtitle={LANGUAGE_NAMES[language]}
          hasChevron
          onPress={() => openOverlay("language")}
        />
        <ListRow
          icon="circle-half-full"
          title={t("settings.appearance")}
          subtitle={t(`settings.appearances.${appearance}`)}
          hasChevron
          onPress={() => openOverlay("appearance")}
        />
      </ListSection>
      <LanguageSheet {...getOverlayProps("language")} />
      <OptionSheet
        {...getOverlayProps("appearance")}
        title={t("settings.appearance")}
        options={appearanceOptions}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
    </>
  );
}
