import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AppText } from "@/components/common/AppText";
import { CANVAS_ASPECT_RATIO } from "@/constants/canvas";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { findEntry } from "@/domain/board/entries";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useTranslation } from "@/hooks/useTranslation";
import { fitSize } from "@/utils/fitSize";
import { BoardCanvas } from "./BoardCanvas";
import { BoardSurface } from "./BoardSurface";
import { EmptyBoardNote } from "./EmptyBoardNote";
import { SelectionPanel } from "./SelectionPanel";

const GUTTER = SPACING.md;
const GAP = SPACING.sm;
const COMPACT_SCREEN_HEIGHT = 760;
// The panel's height is reserved, so that the canvas does not move when a magnet is selected.
const PANEL_HEIGHTS = { regular: 116, compact: 44 };

/** The canvas, as large as fits, over the selected magnet's panel. */
export function BoardWorkspace({ editor, background, onAddMagnets }) {
  const { t } = useTranslation();
  const { entries, selectedMagnetId } = useStore(editor.store);
  const [size, handleLayout] = useLayoutSize();
  const isCompact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
  const panelHeight = isCompact ? PANEL_HEIGHTS.compact : PANEL_HEIGHTS.regular;
  const canvasSize =
    size &&
    fitSize(CANVAS_ASPECT_RATIO, size.width - 2 * GUTTER, size.height - panelHeight - 2 * GAP);
  const selectedMagnet = findEntry(entries, selectedMagnetId)?.magnet;
  const hasMagnets = entries.length > 0;

  return (
    <View testID="board-workspace" style={styles.workspace} onLayout={handleLayout}>
      <View style={styles.spacer} />
      {canvasSize && (
        <BoardSurface background={background} width={canvasSize.width}>
          {hasMagnets ? (
            <BoardCanvas editor={editor} canvasWidth={canvasSize.width} />
          ) : (
            <EmptyBoardNote onAddMagnets={onAddMagnets} />
          )}
        </BoardSurface>
      )}
      <View style={[styles.panel, { height: panelHeight + 2 * GAP }]}>
        {selectedMagnet && (
          <SelectionPanel editor={editor} magnet={selectedMagnet} isCompact={isCompact} />
        )}
        {canvasSize && hasMagnets && !selectedMagnet && (
          <AppText
            variant="footnote"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.hint}
          >
            {t("boardEditor.gestureHint")}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, alignItems: "center" },
  spacer: { flexGrow: 1 },
  panel: { flexGrow: 2, alignSelf: "stretch", justifyContent: "center", paddingHorizontal: GUTTER },
  hint: { alignSelf: "center", maxWidth: 280 },
});
