import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { BoardThumbnail } from "@/components/board/BoardThumbnail";
import { AppPressable } from "@/components/button/AppPressable";
import { AppText } from "@/components/common/AppText";
import { ListRow } from "@/components/common/ListRow";
import { SectionCard } from "@/components/common/SectionCard";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { SPACING } from "@/constants/theme";
import { getPlacementId } from "@/domain/placementId";
import { GRID_CARD_PADDING, useGridLayout } from "@/hooks/library/useGridLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { selectSortedBoards } from "@/stores/boardSelectors";
import { useCollectionStore } from "@/stores/collectionStore";

/** The boards that a magnet is on. */
export function MagnetBoardsCard({ magnetId, onOpen, onAdd }) {
  const { t } = useTranslation();
  const { tileWidth } = useGridLayout();
  const boards = useCollectionStore(
    useShallow((collection) =>
      selectSortedBoards(collection).filter((board) =>
        collection.placements.has(getPlacementId(board.id, magnetId)),
      ),
    ),
  );

  if (boards.length === 0) {
    return (
      <SectionCard>
        <ListRow
          icon={FIELD_ICONS.boards}
          title={t("magnet.noBoardsTitle")}
          subtitle={t("magnet.noBoardsMessage")}
          hasChevron
          onPress={onAdd}
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard style={styles.card}>
      <AppText role="heading" variant="section" style={styles.title}>
        {t("magnet.boardCount", { count: boards.length })}
      </AppText>
      <View style={styles.boards}>
        {boards.map((board) => (
          <AppPressable
            key={board.id}
            style={[styles.board, { width: Math.floor(tileWidth) }]}
            onPress={() => onOpen(board.id)}
          >
            <BoardThumbnail boardId={board.id} width={tileWidth - 2 * SPACING.sm} />
            <AppText variant="label" align="center" numberOfLines={2}>
              {board.name}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: GRID_CARD_PADDING },
  title: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  boards: { flexDirection: "row", flexWrap: "wrap" },
  board: { gap: SPACING.sm, padding: SPACING.sm },
});
