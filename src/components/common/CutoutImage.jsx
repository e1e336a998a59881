import { Image } from "expo-image";
import identity from "lodash/identity";
import { PixelRatio, StyleSheet, View } from "react-native";
import { SHADOW_PADDING_RATIO, THUMBNAIL_LONG_EDGE_PX } from "@/constants/derivatives";
import { useServices } from "@/contexts/ServicesContext";
import { getShadowName, getThumbnailName } from "@/domain/assetNames";
import { fitSize } from "@/utils/fitSize";

const MAX_THUMBNAIL_MAGNIFICATION = 1.25;
const SHADOW_OFFSET_RATIO = 0.025;

/**
 * A `cutout`, `{ cutoutPath, aspectRatio }`, over its outline shadow. Its derivatives must exist.
 * `wrapShadow(element)` lets the caller put the shadow in an animated view.
 */
export function CutoutImage({ cutout, maxWidth, maxHeight, wrapShadow = identity }) {
  const { cutoutPath, aspectRatio } = cutout;
  const { assets } = useServices();
  const size = fitSize(aspectRatio, maxWidth, maxHeight);

  const longEdge = Math.max(size.width, size.height);
  const magnification = (longEdge * PixelRatio.get()) / THUMBNAIL_LONG_EDGE_PX;
  const imageName =
    magnification > MAX_THUMBNAIL_MAGNIFICATION ? cutoutPath : getThumbnailName(cutoutPath);
  const shadowPadding = longEdge * SHADOW_PADDING_RATIO;
  const shadowFrame = {
    left: -shadowPadding,
    top: -shadowPadding + longEdge * SHADOW_OFFSET_RATIO,
    width: size.width + 2 * shadowPadding,
    height: size.height + 2 * shadowPadding,
  };
  const imageProps = { accessibilityLabel: "", contentFit: "fill", recyclingKey: cutoutPath };

  return (
    <View style={[styles.cutout, size]}>
      {wrapShadow(
        <Image
          {...imageProps}
          source={assets.getUri(getShadowName(cutoutPath))}
          style={[styles.shadow, shadowFrame]}
        />,
      )}
      <Image {...imageProps} source={assets.getUri(imageName)} style={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  cutout: { pointerEvents: "none" },
  shadow: { position: "absolute", opacity: 0.42 },
});
