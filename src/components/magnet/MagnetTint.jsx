import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/contexts/ServicesContext";
import { getThumbnailName } from "@/domain/assetNames";
import { useCollectionStore } from "@/stores/collectionStore";

const BLUR_RADIUS = 36;

/** Fills its parent with a faint blur of the magnet's own colours. */
export function MagnetTint({ magnet: { cutoutPath } }) {
  const { assets } = useServices();
  const hasImage = useCollectionStore(({ hitMasks }) => hitMasks.has(cutoutPath));

  if (!hasImage) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <Image
        accessibilityLabel=""
        source={assets.getUri(getThumbnailName(cutoutPath))}
        blurRadius={BLUR_RADIUS}
        contentFit="fill"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden", pointerEvents: "none" },
  // The scale moves the cutout's transparent corners out of view.
  image: { flex: 1, opacity: 0.28, transform: [{ scale: 1.5 }] },
});
