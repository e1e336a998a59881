import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { useCanvasGesture } from "@/hooks/board/useCanvasGesture";
import { BoardMagnet } from "./BoardMagnet";

/** The layer of movable magnets, which fills a `BoardSurface` of `canvasWidth`. */
export function BoardCanvas({ editor, canvasWidth }) {
  const { entries, selectedMagnetId } = useStore(editor.store);
  const { gesture, ...sharedValues } = useCanvasGesture({ editor, selectedMagnetId, canvasWidth });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="board-canvas" collapsable={false} style={StyleSheet.absoluteFill}>
        {entries.map(({ magnet, transform }) => (
          <BoardMagnet
            key={magnet.id}
            editor={editor}
            magnet={magnet}
            isSelected={magnet.id === selectedMagnetId}
            canvasWidth={canvasWidth}
            {...sharedValues}
            {...transform}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
