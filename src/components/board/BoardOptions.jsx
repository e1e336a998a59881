import { ListRow } from "@/components/common/ListRow";
import { ConfirmDialog } from "@/components/dialog/ConfirmDialog";
import { SheetModal } from "@/components/sheet/SheetModal";
import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useOpenOverlay } from "@/hooks/useOpenOverlay";
import { useTranslation } from "@/hooks/useTranslation";
import { showSnackbarMessage } from "@/stores/snackbarStore";
import { BoardNameDialog } from "./BoardNameDialog";

/** The sheet with a board's Rename and Delete, and the dialogs that they open. */
export function BoardOptions({ board, isVisible, onClose }) {
  const { t } = useTranslation();
  const { boards } = useServices();
  const { openOverlay, getOverlayProps } = useOpenOverlay();
  const deleteDialog = getOverlayProps("delete");
  const [deleteBoard, isDeleting] = useAsyncAction(async () => {
    await boards.deleteBoard(board.id);
    deleteDialog.onClose();
    showSnackbarMessage(t("boards.deleted"));
  });

  function openDialog(name) {
    onClose();
    openOverlay(name);
  }

  return (
    <>
      <SheetModal isVisible={isVisible} title={board.name} onClose={onClose}>
        <ListRow
          icon="pencil-outline"
          title={t("boards.rename")}
          onPress={() => openDialog("rename")}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t("boards.delete")}
          onPress={() => openDialog("delete")}
        />
      </SheetModal>
      <BoardNameDialog
        {...getOverlayProps("rename")}
        title={t("boards.renameTitle")}
        confirmLabel={t("common.save")}
        initialName={board.name}
        onSubmit={(name) => boards.renameBoard(board.id, name)}
      />
      <ConfirmDialog
        isVisible={deleteDialog.isVisible}
        isDestructive
        icon="trash-can-outline"
        title={t("boards.deleteTitle", { name: board.name })}
        message={t("boards.deleteMessage")}
        confirmLabel={t("common.delete")}
        isLoading={isDeleting}
        onConfirm={deleteBoard}
        onCancel={deleteDialog.onClose}
      />
    </>
  );
}
