import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { FramedPhoto } from "@/components/capture/FramedPhoto";
import { Magnifier } from "@/components/capture/Magnifier";
import { SelectionOverlay } from "@/components/capture/SelectionOverlay";
import { useDraggedValue } from "@/hooks/capture/useDraggedValue";
import { useZoomedFrame } from "@/hooks/capture/useZoomedFrame";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useTranslation } from "@/hooks/useTranslation";
import { CORNER_NAMES, CornerHandle } from "./CornerHandle";

function QuadStage({ photo, cropQuad, isInvalid, stageSize, onChange }) {
  const { t } = useTranslation();
  const { sharedValue: quad, isDragging, reportChange } = useDraggedValue(cropQuad, onChange);
  const frame = useZoomedFrame(photo, stageSize, cropQuad, isDragging);
  const focus = useSharedValue(null);

  return (
    <>
      <FramedPhoto photo={photo} frame={frame} />
      <SelectionOverlay polygon={quad} frame={frame} stageSize={stageSize} isInvalid={isInvalid} />
      {cropQuad.map(({ x, y }, index) => (
        <CornerHandle
          key={index}
          index={index}
          label={t(`adjust.corners.${CORNER_NAMES[index]}`, {
            x: Math.round(x * 100),
            y: Math.round(y * 100),
          })}
          quad={quad}
          focus={focus}
          frame={frame}
          stageSize={stageSize}
          onChange={reportChange}
        />
      ))}
      <Magnifier photo={photo} frame={frame} focus={focus} stageWidth={stageSize.width} />
    </>
  );
}

/** The photo zoomed in on `cropQuad`, with a handle on each corner. */
export function QuadEditor(stageProps) {
  const [stageSize, handleLayout] = useLayoutSize();

  return (
    <View testID="quad-stage" style={styles.stage} onLayout={handleLayout}>
      {stageSize && <QuadStage {...stageProps} stageSize={stageSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 160, overflow: "hidden" },
});
