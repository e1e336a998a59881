import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { AppIcon } from "@/components/common/AppIcon";
import { ListRow } from "@/components/common/ListRow";
import { SheetModal } from "@/components/sheet/SheetModal";
import { CANVAS_ASPECT_RATIO } from "@/constants/canvas";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useBoardCreation } from "@/hooks/board/useBoardCreation";
import { useBoardEntries } from "@/hooks/board/useBoardEntries";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";
import { selectSortedBoards } from "@/stores/boardSelectors";
import { useCollectionStore } from "@/stores/collectionStore";
import { showSnackbarMessage } from "@/stores/snackbarStore";
import { BoardNameDialog } from "./BoardNameDialog";
import { getBoardRadius } from "./BoardSurface";
import { BoardThumbnail } from "./BoardThumbnail";

const THUMBNAIL_WIDTH = 54;

function BoardRow({ board, magnetIds, onPress }) {
  const { t } = useTranslation();
  const presentIds = new Set(useBoardEntries(board.id).map(({ magnet }) => magnet.id));
  const hasAllMagnets = magnetIds.every((magnetId) => presentIds.has(magnetId));

  return (
    <ListRow
      leading={<BoardThumbnail boardId={board.id} width={THUMBNAIL_WIDTH} />}
      title={board.name}
      subtitle={
        hasAllMagnets
          ? t("boardPicker.alreadyAdded")
          : t("common.magnetCount", { count: presentIds.size })
      }
      trailing={hasAllMagnets && <AppIcon name="check" color="primary" />}
      onPress={hasAllMagnets ? undefined : onPress}
    />
  );
}

/** Adds `magnetIds` to the board that the user picks or creates, then calls `onAdded(board)`. */
export function BoardPickerSheet({ isVisible, magnetIds, onClose, onAdded }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const services = useServices();
  const boards = useCollectionStore(useShallow(selectSortedBoards));
  const [addToBoard] = useAsyncAction(async (board) => {
    const placements = await services.boards.addMagnets(board.id, magnetIds);
    onClose();
    showSnackbarMessage(t("boardPicker.added", { count: placements.length, name: board.name }));
    onAdded?.(board);
  });
  const { startCreation, dialogProps } = useBoardCreation(addToBoard);

  function chooseNewBoard() {
    onClose();
    startCreation();
  }

  return (
    <>
      <SheetModal isVisible={isVisible} title={t("boardPicker.title")} onClose={onClose}>
        <ListRow
          leading={
            <View style={[styles.newBoard, { backgroundColor: colors.primaryContainer }]}>
              <AppIcon name="plus" size="large" color="primary" />
            </View>
          }
          title={t("boards.newBoard")}
          onPress={chooseNewBoard}
        />
        {boards.map((board) => (
          <BoardRow
            key={board.id}
            board={board}
            magnetIds={magnetIds}
            onPress={() => addToBoard(board)}
          />
        ))}
      </SheetModal>
      <BoardNameDialog {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  newBoard: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: CANVAS_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: getBoardRadius(THUMBNAIL_WIDTH),
  },
});
