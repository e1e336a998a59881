import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { MagnetImage } from "@/components/common/MagnetImage";
import { getMagnetSize, getPoseCenter } from "@/domain/board/geometry";
import { useMagnetAccessibility } from "@/hooks/board/useMagnetAccessibility";
import { useMagnetPose } from "@/hooks/board/useMagnetPose";
import { scalePoint } from "@/utils/geometry/point";
import { getCenteredTransform } from "./getCenteredTransform";
import { SelectionFrame } from "./SelectionFrame";

const LIFT_SCALE_GAIN = 0.05;
const LIFT_SHADOW_OFFSET = 7;

/** A magnet of the editor. Its transform comes as separate props, so `memo` compares the values. */
export const BoardMagnet = memo(function BoardMagnet({
  editor,
  magnet,
  isSelected,
  canvasWidth,
  magnetControls,
  activeMagnetId,
  ...transform
}) {
  const { pose, lift } = useMagnetPose(magnet, transform, magnetControls);
  const accessibilityProps = useMagnetAccessibility({ editor, magnet, transform, isSelected });
  const unitSize = getMagnetSize(magnet.aspectRatio, canvasWidth);
  const imageSize = getMagnetSize(magnet.aspectRatio, canvasWidth * transform.scale);

  const poseStyle = useAnimatedStyle(() => {
    const center = scalePoint(getPoseCenter(pose.get()), canvasWidth);
    return {
      zIndex: Math.round(lift.get()),
      transform: [
        ...getCenteredTransform(center, unitSize, pose.get().rotation),
        { scale: pose.get().scale * (1 + LIFT_SCALE_GAIN * lift.get()) },
      ],
    };
  });
  const shadowStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: LIFT_SHADOW_OFFSET * lift.get() },
      { scale: 1 + LIFT_SCALE_GAIN * lift.get() },
    ],
  }));
  // The image is laid out at its committed size, to decode sharply, and scaled back to `unitSize`.
  // Both change in one render, so a commit needs no matching update on the UI thread.
  const imageStyle = { ...imageSize, transform: [{ scale: 1 / transform.scale }] };

  return (
    <>
      <Animated.View {...accessibilityProps} style={[styles.magnet, unitSize, poseStyle]}>
        <View style={imageStyle}>
          <MagnetImage
            magnet={magnet}
            maxWidth={imageSize.width}
            maxHeight={imageSize.height}
            wrapShadow={(shadow) => (
              <Animated.View style={[StyleSheet.absoluteFill, shadowStyle]}>{shadow}</Animated.View>
            )}
          />
        </View>
      </Animated.View>
      {isSelected && (
        <SelectionFrame
          magnet={magnet}
          pose={pose}
          canvasWidth={canvasWidth}
          activeMagnetId={activeMagnetId}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  magnet: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
