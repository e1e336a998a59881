import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "zustand";
import { AddMagnetsSheet } from "@/components/board/AddMagnetsSheet";
import { BackgroundSheet } from "@/components/board/BackgroundSheet";
import { BoardEditorHeader } from "@/components/board/BoardEditorHeader";
import { BoardWorkspace } from "@/components/board/BoardWorkspace";
import { LayoutChoices } from "@/components/board/LayoutChoices";
import { AppButton } from "@/components/button/AppButton";
import { ToolButton } from "@/components/button/ToolButton";
import { BottomToolbar } from "@/components/common/BottomToolbar";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { Screen } from "@/components/common/Screen";
import { SheetModal } from "@/components/sheet/SheetModal";
import { useBoardEditor } from "@/hooks/board/useBoardEditor";
import { useTranslation } from "@/hooks/useTranslation";
import { useCollectionStore } from "@/stores/collectionStore";

function DeletedBoard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyPlaceholder
        illustration="emptyBoards"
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
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const openMagnetSheet = () => setSheetName("magnets");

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
          onPress={() => setSheetName("layout")}
        />
        <ToolButton
          icon="palette-outline"
          label={t("boardEditor.background")}
          onPress={() => setSheetName("background")}
        />
      </BottomToolbar>
      <AddMagnetsSheet isVisible={sheetName === "magnets"} editor={editor} onClose={closeSheet} />
      <SheetModal
        isVisible={sheetName === "layout"}
        title={t("boardEditor.autoLayout")}
        onClose={closeSheet}
      >
        <LayoutChoices editor={editor} onClose={closeSheet} />
      </SheetModal>
      <BackgroundSheet
        isVisible={sheetName === "background"}
        editor={editor}
        currentBackground={arrangement.background}
        onClose={closeSheet}
      />
    </Screen>
  );
}

export function BoardEditorScreen({ route }) {
  // Taps on two boards in quick succession change the parameters of one screen.
  return <BoardEditor key={route.params.boardId} boardId={route.params.boardId} />;
}
