import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { useShallow } from "zustand/react/shallow";
import { BoardCard, CARD_MARGIN } from "@/components/board/BoardCard";
import { BoardNameDialog } from "@/components/board/BoardNameDialog";
import { BoardOptions } from "@/components/board/BoardOptions";
import { ADD_BUTTON_CLEARANCE, AddButton } from "@/components/button/AddButton";
import { AppButton } from "@/components/button/AppButton";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { LimitCounter } from "@/components/common/LimitCounter";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SPACING } from "@/constants/theme";
import { useBoardCreation } from "@/hooks/board/useBoardCreation";
import { useTranslation } from "@/hooks/useTranslation";
import { selectSortedBoards } from "@/stores/boardSelectors";
import { useCollectionStore } from "@/stores/collectionStore";

/** At the default text size, a narrower column cannot hold a card's caption. */
const MIN_COLUMN_WIDTH = 120;
const LIST_PADDING = SPACING.lg - CARD_MARGIN;

export function BoardsScreen({ navigation }) {
  const { t } = useTranslation();
  const boards = useCollectionStore(useShallow(selectSortedBoards));
  const { fontScale } = useWindowDimensions();
  const rowWidth = useSafeAreaFrame().width - 2 * LIST_PADDING;
  const columnCount = rowWidth >= 2 * MIN_COLUMN_WIDTH * fontScale ? 2 : 1;
  const cardWidth = rowWidth / columnCount - 2 * CARD_MARGIN;
  const [options, setOptions] = useState(null);
  const openBoard = (board) => navigation.navigate("BoardEditor", { boardId: board.id });
  const { startCreation, dialogProps } = useBoardCreation(openBoard);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function renderCard({ item }) {
    return (
      <BoardCard
        board={item}
        width={cardWidth}
        onOpen={openBoard}
        onShowOptions={(board) => setOptions({ board, isVisible: true })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("tabs.boards")} left={<LimitCounter entity="board" />} />
      {boards.length === 0 ? (
        <EmptyPlaceholder
          illustration="emptyBoards"
          title={t("boards.emptyTitle")}
          message={t("boards.emptyMessage")}
        >
          <AppButton icon="plus" label={t("boards.newBoard")} onPress={startCreation} />
        </EmptyPlaceholder>
      ) : (
        <>
          <FlashList
            ref={listRef}
            data={boards}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            renderItem={renderCard}
            contentContainerStyle={styles.list}
          />
          <AddButton label={t("boards.newBoard")} onPress={startCreation} />
        </>
      )}
      <BoardNameDialog {...dialogProps} />
      {options && (
        <BoardOptions {...options} onClose={() => setOptions({ ...options, isVisible: false })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: LIST_PADDING, paddingBottom: ADD_BUTTON_CLEARANCE },
});
