import clamp from "lodash/clamp";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Divider } from "react-native-paper";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { AppIcon } from "@/components/common/AppIcon";
import { ListRow } from "@/components/common/ListRow";
import { SheetModal } from "@/components/sheet/SheetModal";
import { BUILTIN_BACKGROUNDS } from "@/constants/backgrounds";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { usePhotoBackground } from "@/hooks/board/usePhotoBackground";
import { useTranslation } from "@/hooks/useTranslation";
import { useSettingsStore } from "@/stores/settingsStore";
import { PreviewChoices } from "./PreviewChoices";

const MIN_COLUMN_WIDTH = 75;

export function BackgroundSheet({ isVisible, editor, currentBackground, onClose }) {
  const { t } = useTranslation();
  const labelScale = clamp(useWindowDimensions().fontScale, 1, COMPACT_FONT_SCALE);
  const columnCount = Math.floor(useSafeAreaFrame().width / (MIN_COLUMN_WIDTH * labelScale));
  const collectorUnlocked = useSettingsStore((settings) => settings.collectorUnlocked);
  const choosePhoto = usePhotoBackground(editor);
  const hasPhoto = currentBackground.backgroundType === "photo";
  const backgrounds = hasPhoto ? [...BUILTIN_BACKGROUNDS, currentBackground] : BUILTIN_BACKGROUNDS;
  const options = backgrounds.map((background) => ({
    key: background.backgroundRef,
    label: t(
      `backgrounds.${background.backgroundType === "photo" ? "photo" : background.backgroundRef}`,
    ),
    background,
    entries: [],
  }));

  function selectOption({ background }) {
    onClose();
    editor.setBackground(background);
  }

  function selectPhoto() {
    onClose();
    choosePhoto();
  }

  return (
    <SheetModal isVisible={isVisible} title={t("boardEditor.background")} onClose={onClose}>
      <PreviewChoices
        options={options}
        columnCount={columnCount}
        selectedKey={currentBackground.backgroundRef}
        onSelect={selectOption}
      />
      <Divider bold style={styles.divider} />
      <ListRow
        icon="image-outline"
        title={t(hasPhoto ? "backgrounds.changePhoto" : "backgrounds.choosePhoto")}
        subtitle={t(collectorUnlocked ? "backgrounds.photoUnlocked" : "backgrounds.photoLocked")}
        trailing={!collectorUnlocked && <AppIcon name="lock-outline" color="onSurfaceVariant" />}
        hasChevron={collectorUnlocked}
        onPress={selectPhoto}
      />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
