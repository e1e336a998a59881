import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { RADII, SHADOWS } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { convertToPhotoPoint, convertToStagePoint } from "@/domain/capture/photoFrame";
import { useTranslation } from "@/hooks/useTranslation";
import { addPoints } from "@/utils/geometry/point";

export const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"];

const TARGET_SIZE = 56;
const RING_SIZE = 26;
const STEP_POINTS = 6;
const STEP_OFFSETS = {
  moveLeft: { x: -STEP_POINTS, y: 0 },
  moveRight: { x: STEP_POINTS, y: 0 },
  moveUp: { x: 0, y: -STEP_POINTS },
  moveDown: { x: 0, y: STEP_POINTS },
};

function replaceCorner(quad, cornerIndex, newCorner) {
  "worklet";
  return quad.map((corner, index) => (index === cornerIndex ? newCorner : corner));
}

/**
 * Drags the corner at `index` of the shared value `quad`, and sets the shared value `focus` to it
 * meanwhile. `onChange(quad, isDragging)` also receives a screen reader's steps.
 */
export function CornerHandle({ index, label, quad, focus, frame, stageSize, onChange }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dragOrigin = useSharedValue(null);

  const pan = Gesture.Pan()
    .withTestId(CORNER_NAMES[index])
    .minDistance(0)
    .maxPointers(1)
    .onBegin(() => {
      dragOrigin.set(convertToStagePoint(quad.get()[index], frame.get()));
      focus.set(quad.get()[index]);
    })
    .onUpdate(({ translationX, translationY }) => {
      const stagePoint = {
        x: clamp(dragOrigin.get().x + translationX, 0, stageSize.width),
        y: clamp(dragOrigin.get().y + translationY, 0, stageSize.height),
      };
      const corner = convertToPhotoPoint(stagePoint, frame.get());
      focus.set(corner);
      quad.set(replaceCorner(quad.get(), index, corner));
      scheduleOnRN(onChange, quad.get(), true);
    })
    .onEnd(() => {
      scheduleOnRN(onChange, quad.get(), false);
    })
    .onFinalize(() => {
      dragOrigin.set(null);
      focus.set(null);
    });

  function stepCorner({ nativeEvent: { actionName } }) {
    const stagePoint = convertToStagePoint(quad.get()[index], frame.get());
    const corner = convertToPhotoPoint(
      addPoints(stagePoint, STEP_OFFSETS[actionName]),
      frame.get(),
    );
    onChange(replaceCorner(quad.get(), index, corner), false);
  }

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = convertToStagePoint(quad.get()[index], frame.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(dragOrigin.get() ? 1.2 : RING_SIZE / TARGET_SIZE) }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={Object.keys(STEP_OFFSETS).map((name) => ({
          name,
          label: t(`adjust.${name}`),
        }))}
        onAccessibilityAction={stepCorner}
        style={[styles.target, positionStyle]}
      >
        <Animated.View style={[styles.halo, { backgroundColor: colors.mediaAccent }, haloStyle]} />
        <View style={[styles.ring, { borderColor: colors.onMedia }]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    top: -TARGET_SIZE / 2,
    left: -TARGET_SIZE / 2,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  halo: { position: "absolute", inset: 0, borderRadius: RADII.pill, opacity: 0.35 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    boxShadow: SHADOWS.raised,
  },
});
