import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { AppIcon } from "@/components/common/AppIcon";
import { RADII, SHADOWS } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { getPoseCenter } from "@/domain/board/geometry";
import { getFrameSize, getHandleCenter, HANDLE_SIZE } from "@/domain/board/selectionFrame";
import { scalePoint } from "@/utils/geometry/point";
import { getCenteredTransform } from "./getCenteredTransform";

/** The frame and corner handle of the selected magnet. They hide once another magnet is touched. */
export function SelectionFrame({ magnet: { id, aspectRatio }, pose, canvasWidth, activeMagnetId }) {
  const { colors } = useAppTheme();

  const layerStyle = useAnimatedStyle(() => ({ opacity: activeMagnetId.get() === id ? 1 : 0 }));
  const frameStyle = useAnimatedStyle(() => {
    const size = getFrameSize(aspectRatio, pose.get(), canvasWidth);
    const center = scalePoint(getPoseCenter(pose.get()), canvasWidth);
    return { ...size, transform: getCenteredTransform(center, size, pose.get().rotation) };
  });
  const handleStyle = useAnimatedStyle(() => {
    const size = { width: HANDLE_SIZE, height: HANDLE_SIZE };
    const center = getHandleCenter(aspectRatio, pose.get(), canvasWidth);
    return { transform: getCenteredTransform(center, size, pose.get().rotation) };
  });
  // Two colours keep the frame visible on any background.
  const frameColors = { borderColor: colors.primary, outlineColor: colors.onMedia };
  const handleColors = { backgroundColor: colors.primary, borderColor: colors.onMedia };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, layerStyle]}>
      <Animated.View style={[styles.frame, frameColors, frameStyle]} />
      <Animated.View testID="selection-handle" style={[styles.handle, handleColors, handleStyle]}>
        <AppIcon name="arrow-top-left-bottom-right" size="small" color="onPrimary" />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { zIndex: 2, pointerEvents: "none" },
  frame: {
    position: "absolute",
    borderRadius: RADII.control,
    borderWidth: 2,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  handle: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 2,
    boxShadow: SHADOWS.board,
  },
});
