import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { BoardThumbnail } from "@/components/board/BoardThumbnail";
import { AppText } from "@/components/common/AppText";
import { ListRow } from "@/components/common/ListRow";
import { SectionCard } from "@/components/common/SectionCard";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { SPACING } from "@/constants/theme";
import { getPlacementId } from "@/domain/placementId";
import { useTranslation } from "@/hooks/useTranslation";
import { selectSortedBoards } from "@/stores/boardSelectors";
import { useCollectionStore } from "@/stores/collectionStore";

const THUMBNAIL_WIDTH = 54;

/** The boards that a magnet is on. */
export function MagnetBoardsCard({ magnetId, onOpen, onAdd }) {
  const { t } = useTranslation();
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
      {boards.map((board) => (
        <ListRow
          key={board.id}
          leading={<BoardThumbnail boardId={board.id} width={THUMBNAIL_WIDTH} />}
          title={board.name}
          hasChevron
          onPress={() => onOpen(board.id)}
        />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  title: { paddingHorizontal: SPACING.lg },
});
