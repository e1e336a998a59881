import orderBy from "lodash/orderBy";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { MagnetImage } from "@/components/common/MagnetImage";
import { RADII } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useCollectionStore } from "@/stores/collectionStore";

const DIAMETER_HEIGHT_RATIO = 0.28;
// From front to back. Offsets from the centre and sizes are fractions of the diameter.
const SLOTS = [
  { x: 0, y: 0, size: 0.56, rotate: "-3deg" },
  { x: -0.4, y: -0.2, size: 0.46, rotate: "-12deg" },
  { x: 0.4, y: 0.24, size: 0.46, rotate: "-7deg" },
  { x: 0.39, y: -0.24, size: 0.44, rotate: "10deg" },
  { x: -0.37, y: 0.27, size: 0.36, rotate: "9deg" },
];

/** A decorative arrangement of the newest magnets whose images have arrived. */
export function MagnetCluster() {
  const { colors } = useAppTheme();
  const { magnets, hitMasks } = useCollectionStore();
  const diameter = useSafeAreaFrame().height * DIAMETER_HEIGHT_RATIO;
  const completeMagnets = [...magnets.values()].filter(({ cutoutPath }) =>
    hitMasks.has(cutoutPath),
  );
  const shownMagnets = orderBy(completeMagnets, "createdAt", "desc").slice(0, SLOTS.length);
  const circle = { width: diameter, height: diameter, backgroundColor: colors.primaryContainer };

  function renderMagnet(magnet, index) {
    const { x, y, size, rotate } = SLOTS[index];
    const transform = [{ translateX: x * diameter }, { translateY: y * diameter }, { rotate }];
    return (
      <View key={magnet.id} style={[styles.magnet, { transform, zIndex: SLOTS.length - index }]}>
        <MagnetImage magnet={magnet} maxWidth={size * diameter} maxHeight={size * diameter} />
      </View>
    );
  }

  return shownMagnets.length === 0 ? null : (
    <View aria-hidden style={[styles.circle, circle]}>
      {shownMagnets.map(renderMagnet)}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  magnet: { position: "absolute" },
});
