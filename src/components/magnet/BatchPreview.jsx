import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { AppPressable } from "@/components/button/AppPressable";
import { MagnetImage } from "@/components/common/MagnetImage";
import { RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useTranslation } from "@/hooks/useTranslation";
import { MagnetTint } from "./MagnetTint";

const IMAGE_HEIGHT_RATIO = 0.15;
const IMAGE_WIDTH_RATIO = 0.44;

function NeighborButton({ magnet, label, onPress }) {
  if (!magnet) {
    return <View style={styles.neighbor} />;
  }
  return (
    <AppPressable aria-label={label} style={styles.neighbor} onPress={() => onPress(magnet)}>
      <MagnetImage magnet={magnet} maxWidth={TOUCH_TARGET_SIZE} maxHeight={TOUCH_TARGET_SIZE} />
    </AppPressable>
  );
}

/** The magnet being edited, between its neighbours in the batch. */
export function BatchPreview({ magnet, previousMagnet, nextMagnet, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const frame = useSafeAreaFrame();
  const imageHeight = frame.height * IMAGE_HEIGHT_RATIO;
  const height = imageHeight + 2 * SPACING.lg;

  return (
    <View style={[styles.preview, { height, backgroundColor: colors.background }]}>
      <MagnetTint magnet={magnet} />
      <NeighborButton magnet={previousMagnet} label={t("magnetEdit.previous")} onPress={onSelect} />
      <MagnetImage
        magnet={magnet}
        maxWidth={frame.width * IMAGE_WIDTH_RATIO}
        maxHeight={imageHeight}
      />
      <NeighborButton magnet={nextMagnet} label={t("magnetEdit.next")} onPress={onSelect} />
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
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE + 2 * SPACING.md,
  },
});
