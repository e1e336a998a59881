import { StyleSheet } from "react-native";
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { RADII, SHADOWS, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { convertToStagePoint } from "@/domain/capture/photoFrame";
import { FramedPhoto } from "./FramedPhoto";

const RADIUS = 52;
const ZOOM = 2.5;
const FINGER_DISTANCE = 104;
const MIN_EDGE_DISTANCE = RADIUS + SPACING.sm;
const CROSSHAIR_PATH = "M-14 0H-3M3 0H14M0 -14V-3M0 3V14";
const PHOTO_ORIGIN = { x: 0, y: 0 };

/** Above the finger. Near the top of the stage it orbits the finger towards the wider side. */
function getCenter(finger, stageWidth) {
  "worklet";
  const y = Math.max(MIN_EDGE_DISTANCE, finger.y - FINGER_DISTANCE);
  const offsetX = Math.sqrt(Math.max(0, FINGER_DISTANCE ** 2 - (finger.y - y) ** 2));
  const x = finger.x < stageWidth / 2 ? finger.x + offsetX : finger.x - offsetX;
  return { x: clamp(x, MIN_EDGE_DISTANCE, stageWidth - MIN_EDGE_DISTANCE), y };
}

/** Enlarges the photo around the photo point `focus`, if any. It and `frame` are shared values. */
export function Magnifier({ photo, frame, focus, stageWidth }) {
  const { colors } = useAppTheme();

  const zoomedFrame = useDerivedValue(() => {
    const { x, y } = focus.get() ?? PHOTO_ORIGIN;
    const width = frame.get().width * ZOOM;
    const height = frame.get().height * ZOOM;
    return { x: RADIUS - x * width, y: RADIUS - y * height, width, height };
  });

  const positionStyle = useAnimatedStyle(() => {
    const finger = convertToStagePoint(focus.get() ?? PHOTO_ORIGIN, frame.get());
    const { x, y } = getCenter(finger, stageWidth);
    return {
      opacity: focus.get() ? 1 : 0,
      transform: [{ translateX: x - RADIUS }, { translateY: y - RADIUS }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.lens, { backgroundColor: colors.shadow }, positionStyle]}
    >
      <FramedPhoto photo={photo} frame={zoomedFrame} />
      <Svg
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
        style={StyleSheet.absoluteFill}
      >
        <Path d={CROSSHAIR_PATH} stroke={colors.scrim} strokeWidth={3.5} strokeLinecap="round" />
        <Path d={CROSSHAIR_PATH} stroke={colors.onMedia} strokeWidth={1.5} strokeLinecap="round" />
        <Circle r={RADIUS} fill="none" stroke={colors.onMedia} strokeWidth={6} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: "absolute",
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.raised,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
