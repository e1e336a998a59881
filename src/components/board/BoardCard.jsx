import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/common/AppText";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useBoardEntries } from "@/hooks/board/useBoardEntries";
import { useTranslation } from "@/hooks/useTranslation";
import { BoardPreview } from "./BoardPreview";

export const CARD_MARGIN = 6;

export function BoardCard({ board, width, onOpen, onShowOptions }) {
  const { t } = useTranslation();
  const entries = useBoardEntries(board.id);
  const labelValues = { name: board.name, count: entries.length };

  return (
    <View testID="board-card" style={[styles.card, { width }]}>
      <AppPressable aria-label={t("boards.cardLabel", labelValues)} onPress={() => onOpen(board)}>
        <BoardPreview background={board} entries={entries} width={width} />
        <View style={styles.caption}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {board.name}
          </AppText>
          <AppText variant="footnote" color="onSurfaceVariant">
            {t("common.magnetCount", labelValues)}
          </AppText>
        </View>
      </AppPressable>
      <IconButton
        icon="dots-horizontal"
        size="medium"
        color="onSurfaceVariant"
        label={t("boards.options", { name: board.name })}
        style={styles.options}
        onPress={() => onShowOptions(board)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { margin: CARD_MARGIN, marginBottom: SPACING.md },
  caption: {
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: TOUCH_TARGET_SIZE - CARD_MARGIN,
  },
  options: { position: "absolute", right: -CARD_MARGIN, bottom: 0 },
});
