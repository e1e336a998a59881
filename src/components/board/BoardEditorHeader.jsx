import { useStore } from "zustand";
import { BackButton } from "@/components/button/BackButton";
import { IconButton } from "@/components/button/IconButton";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { useTranslation } from "@/hooks/useTranslation";

export function BoardEditorHeader({ editor, title }) {
  const { t } = useTranslation();
  const { history, hasSaveError } = useStore(editor.store);

  return (
    <ScreenHeader
      title={title}
      left={<BackButton />}
      right={
        <>
          {hasSaveError && (
            <IconButton
              icon="content-save-alert-outline"
              color="error"
              label={t("boardEditor.retrySave")}
              onPress={editor.flushEdits}
            />
          )}
          <IconButton
            icon="undo"
            label={t("boardEditor.undo")}
            disabled={history.undoSteps.length === 0}
            onPress={editor.undoEdit}
          />
          <IconButton
            icon="redo"
            label={t("boardEditor.redo")}
            disabled={history.redoSteps.length === 0}
            onPress={editor.redoEdit}
          />
        </>
      }
    />
  );
}
