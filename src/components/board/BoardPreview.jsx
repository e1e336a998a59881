import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { MagnetImage } from "@/components/common/MagnetImage";
import { getMagnetSize, getPoseCenter } from "@/domain/board/geometry";
import { scalePoint } from "@/utils/geometry/point";
import { BoardSurface } from "./BoardSurface";

const StaticMagnet = memo(function StaticMagnet({ magnet, transform, canvasWidth }) {
  const { x, y } = scalePoint(getPoseCenter(transform), canvasWidth);
  const { width, height } = getMagnetSize(magnet.aspectRatio, transform.scale * canvasWidth);
  const poseStyle = {
    left: x - width / 2,
    top: y - height / 2,
    transform: [{ rotate: `${transform.rotation}deg` }],
  };

  return (
    <View style={[styles.magnet, poseStyle]}>
      <MagnetImage magnet={magnet} maxWidth={width} maxHeight={height} />
    </View>
  );
});

/** A still picture of `entries`, each `{ magnet, transform }`, on `background`. */
export function BoardPreview({ background, entries, width }) {
  return (
    <View aria-hidden style={styles.preview}>
      <BoardSurface background={background} width={width}>
        {entries.map(({ magnet, transform }) => (
          <StaticMagnet key={magnet.id} magnet={magnet} transform={transform} canvasWidth={width} />
        ))}
      </BoardSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { pointerEvents: "none" },
  magnet: { position: "absolute" },
});
