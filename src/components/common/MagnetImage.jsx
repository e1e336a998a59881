import { Image } from "expo-image";
import identity from "lodash/identity";
import { PixelRatio, StyleSheet, View } from "react-native";
import { SHADOW_PADDING_RATIO, THUMBNAIL_LONG_EDGE_PX } from "@/constants/derivatives";
import { ICON_SIZES, RADII } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useServices } from "@/contexts/ServicesContext";
import { getShadowName, getThumbnailName } from "@/domain/assetNames";
import { useCollectionStore } from "@/stores/collectionStore";
import { fitSize } from "@/utils/fitSize";
import { AppIcon } from "./AppIcon";

const MAX_THUMBNAIL_MAGNIFICATION = 1.25;
const SHADOW_OFFSET_RATIO = 0.025;

/**
 * A magnet's cutout over its outline shadow, or a placeholder until its image has arrived.
 * `wrapShadow(element)` lets the caller put the shadow in an animated view.
 */
export function MagnetImage({ magnet, maxWidth, maxHeight, wrapShadow = identity }) {
  const { cutoutPath, aspectRatio } = magnet;
  const { assets } = useServices();
  const { colors } = useAppTheme();
  const hasImage = useCollectionStore(({ hitMasks }) => hitMasks.has(cutoutPath));
  const size = fitSize(aspectRatio, maxWidth, maxHeight);

  if (!hasImage) {
    const fitsIcon = Math.min(size.width, size.height) > ICON_SIZES.large;
    return (
      <View style={[styles.placeholder, size, { backgroundColor: colors.outlineVariant }]}>
        {fitsIcon && <AppIcon name="cloud-download-outline" color="onSurfaceVariant" />}
      </View>
    );
  }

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
    <View style={[styles.magnet, size]}>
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
  magnet: { pointerEvents: "none" },
  shadow: { position: "absolute", opacity: 0.42 },
  placeholder: { alignItems: "center", justifyContent: "center", borderRadius: RADII.control },
});
