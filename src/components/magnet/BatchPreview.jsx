import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { AppPressable } from "@/components/button/AppPressable";
import { AppIcon } from "@/components/common/AppIcon";
import { MagnetImage } from "@/components/common/MagnetImage";
import { ICON_SIZES, RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useTranslation } from "@/hooks/useTranslation";
import { MagnetTint } from "./MagnetTint";

const IMAGE_HEIGHT_RATIO = 0.15;
const IMAGE_WIDTH_RATIO = 0.44;
const NEIGHBOR_SIZE = 40;

const SIDES = {
  previous: { icon: "chevron-left", flexDirection: "row" },
  next: { icon: "chevron-right", flexDirection: "row-reverse" },
};

function NeighborButton({ magnet, side, onPress }) {
  const { t } = useTranslation();
  const { icon, flexDirection } = SIDES[side];

  if (!magnet) {
    return <View style={styles.neighbor} />;
  }
  return (
    <AppPressable
      aria-label={t(`magnetEdit.${side}`)}
      style={[styles.neighbor, { flexDirection }]}
      onPress={() => onPress(magnet)}
    >
      <AppIcon name={icon} color="onSurfaceVariant" />
      <MagnetImage magnet={magnet} maxWidth={NEIGHBOR_SIZE} maxHeight={NEIGHBOR_SIZE} />
    </AppPressable>
  );
}

/** The magnet being edited, between its neighbours in the batch. */
export function BatchPreview({ magnet, previousMagnet, nextMagnet, onSelect }) {
  const { colors } = useAppTheme();
  const frame = useSafeAreaFrame();
  const imageHeight = frame.height * IMAGE_HEIGHT_RATIO;
  const height = imageHeight + 2 * SPACING.lg;

  return (
    <View style={[styles.preview, { height, backgroundColor: colors.background }]}>
      <MagnetTint magnet={magnet} />
      <NeighborButton magnet={previousMagnet} side="previous" onPress={onSelect} />
      <MagnetImage
        magnet={magnet}
        maxWidth={frame.width * IMAGE_WIDTH_RATIO}
        maxHeight={imageHeight}
      />
      <NeighborButton magnet={nextMagnet} side="next" onPress={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderRadius: RADII.sheet,
    overflow: "hidden",
  },
  neighbor: {
    alignSelf: "stretch",
    alignItems: "center",
    width: NEIGHBOR_SIZE + ICON_SIZES.medium,
  },
});
