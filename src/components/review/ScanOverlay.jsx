import { useEffect } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { StageCanvas } from "@/components/capture/StageCanvas";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

const BAND_HEIGHT = 120;
const SWEEP_DURATION_MS = 1600;

/** A spinner and a sweeping band over the photo while it is being processed. */
export function ScanOverlay({ stageHeight }) {
  const { colors } = useAppTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1));
  }, [progress]);

  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (stageHeight + BAND_HEIGHT) }],
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.band, sweepStyle]}>
        <StageCanvas>
          <Defs>
            <LinearGradient id="scan-band" x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={colors.mediaAccent} stopOpacity={0} />
              <Stop offset={0.98} stopColor={colors.mediaAccent} stopOpacity={0.5} />
              <Stop offset={1} stopColor={colors.onMedia} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#scan-band)" />
        </StageCanvas>
      </Animated.View>
      <View style={[styles.spinner, { backgroundColor: colors.scrim }]}>
        <ActivityIndicator size="large" color={colors.onMedia} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center" },
  band: { position: "absolute", top: -BAND_HEIGHT, width: "100%", height: BAND_HEIGHT },
  spinner: { padding: SPACING.lg, borderRadius: RADII.pill },
});
