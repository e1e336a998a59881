import { StyleSheet, View } from "react-native";
import { ICON_SIZES, RADII } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useCollectionStore } from "@/stores/collectionStore";
import { fitSize } from "@/utils/fitSize";
import { AppIcon } from "./AppIcon";
import { CutoutImage } from "./CutoutImage";

/** A magnet's CutoutImage, with the same props, or a placeholder until its image has arrived. */
export function MagnetImage({ magnet, ...imageProps }) {
  const { colors } = useAppTheme();
  const hasImage = useCollectionStore(({ hitMasks }) => hitMasks.has(magnet.cutoutPath));

  if (hasImage) {
    return <CutoutImage cutout={magnet} {...imageProps} />;
  }

  const size = fitSize(magnet.aspectRatio, imageProps.maxWidth, imageProps.maxHeight);
  const fitsIcon = Math.min(size.width, size.height) > ICON_SIZES.large;
  return (
    <View style={[styles.placeholder, size, { backgroundColor: colors.outlineVariant }]}>
      {fitsIcon && <AppIcon name="cloud-download-outline" color="onSurfaceVariant" />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: "center", justifyContent: "center", borderRadius: RADII.control },
});
