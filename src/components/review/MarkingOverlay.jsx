import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, State } from "react-native-gesture-handler";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { Circle } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { Magnifier } from "@/components/capture/Magnifier";
import { SelectionOverlay } from "@/components/capture/SelectionOverlay";
import { StageCanvas } from "@/components/capture/StageCanvas";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { appendCorner, getCornerPolygon, getRectanglePolygon } from "@/domain/capture/markedArea";
import { convertToPhotoPoint, convertToStagePoint } from "@/domain/capture/photoFrame";

function CornerDot({ center: { x, y } }) {
  const { colors } = useAppTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={7}
      fill={colors.mediaAccent}
      stroke={colors.onMedia}
      strokeWidth={2.5}
    />
  );
}

/** Takes a dragged rectangle or tapped corners. `marking` comes from `useAreaMarking`. */
export function MarkingOverlay({ photo, frame, stageSize, marking }) {
  const { tool, corners, error, isSubmitting, addCorner, addRectangle } = marking;
  const sharedFrame = useDerivedValue(() => frame);
  const touchPoint = useSharedValue(null);
  const diagonal = useSharedValue([]);

  const polygon = useDerivedValue(() => {
    if (tool === "rectangle") {
      return getRectanglePolygon(diagonal.get());
    }
    return getCornerPolygon(touchPoint.get() ? appendCorner(corners, touchPoint.get()) : corners);
  });

  const pan = Gesture.Pan()
    .withTestId("marking")
    .enabled(!isSubmitting)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((stagePoint) => {
      const point = convertToPhotoPoint(stagePoint, frame);
      touchPoint.set(point);
      diagonal.set([point, point]);
    })
    .onUpdate((stagePoint) => {
      const point = convertToPhotoPoint(stagePoint, frame);
      touchPoint.set(point);
      diagonal.set([diagonal.get()[0], point]);
    })
    // A touch that never moves does not activate the pan, so `onEnd` would miss it.
    .onFinalize(({ state }) => {
      const point = touchPoint.get();
      touchPoint.set(null);
      if (point === null || state === State.CANCELLED) {
        return;
      }
      if (tool === "rectangle") {
        scheduleOnRN(addRectangle, diagonal.get());
      } else {
        scheduleOnRN(addCorner, point);
      }
    });

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        <SelectionOverlay
          polygon={polygon}
          frame={sharedFrame}
          stageSize={stageSize}
          isInvalid={error !== null}
        />
        <StageCanvas>
          {corners.map((corner, index) => (
            <CornerDot key={index} center={convertToStagePoint(corner, frame)} />
          ))}
        </StageCanvas>
        <Magnifier
          photo={photo}
          frame={sharedFrame}
          focus={touchPoint}
          stageWidth={stageSize.width}
        />
      </View>
    </GestureDetector>
  );
}
