import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { MagnetImage } from "@/components/common/MagnetImage";
import { SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { MagnetTint } from "./MagnetTint";

const IMAGE_HEIGHT_RATIO = 0.3;
const IMAGE_WIDTH_RATIO = 0.78;

/** The magnet's colours at the top of the screen, fading into the background. */
export function HeroBackdrop({ magnet }) {
  const { colors } = useAppTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={styles.tint}>
        <MagnetTint magnet={magnet} />
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.3} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.95} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function MagnetHero({ magnet }) {
  const { width, height } = useSafeAreaFrame();

  return (
    <View accessible role="img" aria-label={magnet.name} style={styles.hero}>
      <MagnetImage
        magnet={magnet}
        maxWidth={width * IMAGE_WIDTH_RATIO}
        maxHeight={height * IMAGE_HEIGHT_RATIO}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, width: "100%", height: "65%", pointerEvents: "none" },
  tint: { height: "95%" },
  hero: { alignItems: "center", paddingBottom: SPACING.lg },
});
