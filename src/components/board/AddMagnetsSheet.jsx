import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppButton } from "@/components/button/AppButton";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { SheetModal } from "@/components/sheet/SheetModal";
import { sortLatestFirst } from "@/domain/grouping";
import { useFreeSlots } from "@/hooks/useFreeSlots";
import { useTranslation } from "@/hooks/useTranslation";
import { useCollectionStore } from "@/stores/collectionStore";
import { MagnetPicker } from "./MagnetPicker";

function AvailableMagnets({ editor, onAdd, onCapture }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const magnetsById = useCollectionStore(({ magnets }) => magnets);
  // Read once, so that the list does not change while the sheet closes.
  const [presentIds] = useState(
    () => new Set(editor.store.getState().entries.map(({ magnet }) => magnet.id)),
  );
  const magnets = useMemo(() => {
    const absentMagnets = [...magnetsById.values()].filter(({ id }) => !presentIds.has(id));
    return sortLatestFirst(absentMagnets, "createdAt");
  }, [magnetsById, presentIds]);

  if (magnets.length > 0) {
    return <MagnetPicker magnets={magnets} onAdd={onAdd} />;
  }
  const isLibraryEmpty = magnetsById.size === 0;
  return (
    <View style={[styles.placeholder, { paddingBottom: insets.bottom }]}>
      <EmptyPlaceholder
        illustration="emptyLibrary"
        title={t(isLibraryEmpty ? "magnetPicker.emptyLibraryTitle" : "magnetPicker.allAddedTitle")}
        message={t(
          isLibraryEmpty ? "magnetPicker.emptyLibraryMessage" : "magnetPicker.allAddedMessage",
        )}
      >
        <AppButton icon="camera-outline" label={t("magnetPicker.capture")} onPress={onCapture} />
      </EmptyPlaceholder>
    </View>
  );
}

export function AddMagnetsSheet({ isVisible, editor, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ensureFreeSlot } = useFreeSlots("magnet");

  function addMagnets(magnets) {
    onClose();
    editor.addMagnets(magnets);
  }

  async function openCapture() {
    onClose();
    if (await ensureFreeSlot()) {
      navigation.navigate("Capture");
    }
  }

  return (
    <SheetModal
      isFullHeight
      hasDraggableContent
      isVisible={isVisible}
      title={t("boardEditor.addMagnets")}
      onClose={onClose}
    >
      <AvailableMagnets editor={editor} onAdd={addMagnets} onCapture={openCapture} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
});
