import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useAppStateListener } from "@/hooks/useAppStateListener";
import { useTranslation } from "@/hooks/useTranslation";
import { createBoardEditor } from "@/stores/boardEditorStore";
import { showSnackbarMessage } from "@/stores/snackbarStore";

/** Returns the editor of `boardId`, which saves at once when the screen or the app is left. */
export function useBoardEditor(boardId) {
  const { t, translateError } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();

  function reportSaveError(error) {
    const reason = translateError(error, t("boardEditor.saveFailedReason"));
    showSnackbarMessage(t("boardEditor.saveFailed", { reason }));
  }

  const [editor] = useState(() =>
    createBoardEditor({ boardId, services, onSaveError: reportSaveError }),
  );

  useEffect(() => editor.connectEditor(), [editor]);
  useEffect(() => navigation.addListener("blur", editor.flushEdits), [navigation, editor]);
  // Returning to the foreground saves too, which retries a write that a full disk refused.
  useAppStateListener(editor.flushEdits);

  return editor;
}
