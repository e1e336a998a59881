import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { AddMagnetsSheet } from "@/components/board/AddMagnetsSheet";
import { BackgroundSheet } from "@/components/board/BackgroundSheet";
import { BoardEditorHeader } from "@/components/board/BoardEditorHeader";
import { BoardWorkspace } from "@/components/board/BoardWorkspace";
import { LayoutSheet } from "@/components/board/LayoutSheet";
import { AppButton } from "@/components/button/AppButton";
import { ToolButton } from "@/components/button/ToolButton";
import { BottomToolbar } from "@/components/common/BottomToolbar";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { Screen } from "@/components/common/Screen";
import { useBoardEditor } from "@/hooks/board/useBoardEditor";
import { useOpenOverlay } from "@/hooks/useOpenOverlay";
import { useTranslation } from "@/hooks/useTranslation";
import { useCollectionStore } from "@/stores/collectionStore";

function DeletedBoard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyPlaceholder
        illustration="noMatches"
        title={t("boardEditor.missingTitle")}
        message={t("boardEditor.missingMessage")}
      >
        <AppButton label={t("common.back")} onPress={navigation.goBack} />
      </EmptyPlaceholder>
    </Screen>
  );
}

function BoardEditor({ boardId }) {
  const { t } = useTranslation();
  const editor = useBoardEditor(boardId);
  const name = useCollectionStore(({ boards }) => boards.get(boardId)?.name);
  const { arrangement, entries } = useStore(editor.store);
  const { openOverlay, getOverlayProps } = useOpenOverlay();
  const openMagnetSheet = () => openOverlay("magnets");

  if (!arrangement) {
    return <DeletedBoard />;
  }
  return (
    <Screen>
      <BoardEditorHeader editor={editor} title={name} />
      <BoardWorkspace
        editor={editor}
        background={arrangement.background}
        onAddMagnets={openMagnetSheet}
      />
      <BottomToolbar>
        <ToolButton
          icon="plus-box-outline"
          label={t("boardEditor.addMagnets")}
          onPress={openMagnetSheet}
        />
        <ToolButton
          icon="auto-fix"
          label={t("boardEditor.autoLayout")}
          disabled={entries.length === 0}
          onPress={() => openOverlay("layout")}
        />
        <ToolButton
          icon="palette-outline"
          label={t("boardEditor.background")}
          onPress={() => openOverlay("background")}
        />
      </BottomToolbar>
      <AddMagnetsSheet {...getOverlayProps("magnets")} editor={editor} />
      <LayoutSheet {...getOverlayProps("layout")} editor={editor} />
      <BackgroundSheet
        {...getOverlayProps("background")}
        editor={editor}
        currentBackground={arrangement.background}
      />
    </Screen>
  );
}

export function BoardEditorScreen({ route }) {
  // Taps on two boards in quick succession change the parameters of one screen.
  return <BoardEditor key={route.params.boardId} boardId={route.params.boardId} />;
}
