import { useIsFocused } from "@react-navigation/native";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BoardPickerSheet } from "@/components/board/BoardPickerSheet";
import { BackButton } from "@/components/button/BackButton";
import { ToolButton } from "@/components/button/ToolButton";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { DeleteMagnetsDialog } from "@/components/magnet/DeleteMagnetsDialog";
import { MagnetBoardsCard } from "@/components/magnet/MagnetBoardsCard";
import { HeroBackdrop, MagnetHero } from "@/components/magnet/MagnetHero";
import { MagnetSummary } from "@/components/magnet/MagnetSummary";
import { MissingMagnet } from "@/components/magnet/MissingMagnet";
import { StoryCard } from "@/components/magnet/StoryCard";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { SPACING } from "@/constants/theme";
import { useOpenOverlay } from "@/hooks/useOpenOverlay";
import { useTranslation } from "@/hooks/useTranslation";
import { useCollectionStore } from "@/stores/collectionStore";

function MagnetDetails({ magnet, navigation, onAddToBoard, onDelete }) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  function editMagnet(initialField) {
    navigation.navigate("MagnetEdit", { magnetIds: [magnet.id], initialField });
  }

  return (
    <>
      <HeroBackdrop magnet={magnet} />
      <ScreenHeader left={<BackButton />} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <MagnetHero magnet={magnet} />
        <MagnetSummary magnet={magnet} onEdit={editMagnet}>
          <ToolButton
            icon="pencil-outline"
            iconColor="primary"
            label={t("magnet.edit")}
            onPress={editMagnet}
          />
          <ToolButton
            icon={FIELD_ICONS.boards}
            iconColor="primary"
            label={t("magnet.addToBoard")}
            onPress={onAddToBoard}
          />
          <ToolButton
            icon="crop"
            iconColor="primary"
            label={t("magnet.recrop")}
            onPress={() => navigation.navigate("Review", { magnetId: magnet.id })}
          />
          <ToolButton
            icon="trash-can-outline"
            iconColor="error"
            label={t("common.delete")}
            onPress={onDelete}
          />
        </MagnetSummary>
        <StoryCard story={magnet.story} onAdd={() => editMagnet("story")} />
        <MagnetBoardsCard
          magnetId={magnet.id}
          onOpen={(boardId) => navigation.navigate("BoardEditor", { boardId }, { pop: true })}
          onAdd={onAddToBoard}
        />
      </ScrollView>
    </>
  );
}

export function MagnetDetailScreen({ navigation, route }) {
  const { magnetId } = route.params;
  const magnet = useCollectionStore(({ magnets }) => magnets.get(magnetId));
  const { overlayName, openOverlay, getOverlayProps } = useOpenOverlay();
  // After the user's own deletion the screen stays blank while it closes.
  const isClosing = !useIsFocused() || overlayName === "delete";

  return (
    <Screen>
      {magnet && (
        <MagnetDetails
          magnet={magnet}
          navigation={navigation}
          onAddToBoard={() => openOverlay("board")}
          onDelete={() => openOverlay("delete")}
        />
      )}
      {!magnet && !isClosing && <MissingMagnet />}
      <BoardPickerSheet {...getOverlayProps("board")} magnetIds={[magnetId]} />
      <DeleteMagnetsDialog
        {...getOverlayProps("delete")}
        magnetIds={[magnetId]}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
