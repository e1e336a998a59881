import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { StageCanvas } from "@/components/capture/StageCanvas";
import { RADII } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { MAX_STRAIGHTEN_DEGREES } from "@/domain/capture/crop";

export const POINTS_PER_DEGREE = 9;

const WIDTH = 2 * (MAX_STRAIGHTEN_DEGREES + 1) * POINTS_PER_DEGREE;
const HEIGHT = 24;

function createTickPath(intervalDegrees, tickHeight) {
  return range(-MAX_STRAIGHTEN_DEGREES, MAX_STRAIGHTEN_DEGREES + 1, intervalDegrees)
    .map((degrees) => WIDTH / 2 + degrees * POINTS_PER_DEGREE)
    .map((x) => `M${x} ${(HEIGHT - tickHeight) / 2}v${tickHeight}`)
    .join("");
}

const MINOR_TICK_PATH = createTickPath(1, 8);
const MAJOR_TICK_PATH = createTickPath(5, 16);

/** A scale that slides under a fixed pointer to the shared value `degrees`. */
export function DialRuler({ degrees }) {
  const { colors } = useAppTheme();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -degrees.get() * POINTS_PER_DEGREE }],
  }));

  return (
    <View aria-hidden style={styles.ruler}>
      <Animated.View style={offsetStyle}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d={MINOR_TICK_PATH} stroke={colors.outline} />
          <Path d={MAJOR_TICK_PATH} stroke={colors.onSurface} strokeWidth={1.5} />
        </Svg>
      </Animated.View>
      <StageCanvas>
        <Defs>
          <LinearGradient id="ruler-fade">
            <Stop offset={0} stopColor={colors.background} />
            <Stop offset={0.5} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#ruler-fade)" />
      </StageCanvas>
      <View style={[styles.pointer, { backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: HEIGHT, alignItems: "center", overflow: "hidden", pointerEvents: "none" },
  pointer: { position: "absolute", width: 3, height: HEIGHT, borderRadius: RADII.pill },
});
