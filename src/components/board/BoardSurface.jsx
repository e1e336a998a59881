import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BACKGROUND_IMAGES } from "@/constants/backgrounds";
import { CANVAS_ASPECT_RATIO } from "@/constants/canvas";
import { RADII, SHADOWS } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSettingsStore } from "@/stores/settingsStore";

const CORNER_RADIUS_RATIO = 0.1;

export function getBoardRadius(width) {
  return Math.min(RADII.sheet, width * CORNER_RADIUS_RATIO);
}

function BackgroundPhoto({ name }) {
  const { assets } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  // Sync can deliver the file after its board, and an image loads again only when it is remounted.
  const retryKey = useSettingsStore(({ lastSyncAt }) => hasFailed && lastSyncAt);

  return (
    <Image
      key={retryKey}
      accessibilityLabel=""
      source={assets.getUri(name)}
      style={styles.layer}
      onError={() => setHasFailed(true)}
    />
  );
}

/** A board's background, which clips its `children`. */
export function BoardSurface({ background: { backgroundType, backgroundRef }, width, children }) {
  const { colors } = useAppTheme();
  const borderRadius = getBoardRadius(width);
  // A newer version of the app can sync a built-in key that this one lacks.
  const builtinImage = BACKGROUND_IMAGES[backgroundRef] ?? BACKGROUND_IMAGES.steel;

  return (
    <View style={[styles.surface, { width, height: width / CANVAS_ASPECT_RATIO, borderRadius }]}>
      <View style={[styles.clip, { borderRadius, backgroundColor: colors.outlineVariant }]}>
        {backgroundType === "photo" ? (
          <BackgroundPhoto key={backgroundRef} name={backgroundRef} />
        ) : (
          <Image accessibilityLabel="" source={builtinImage} style={styles.layer} />
        )}
        <View style={[styles.layer, styles.bevel, { borderRadius }]} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { boxShadow: SHADOWS.board },
  clip: { flex: 1, overflow: "hidden" },
  layer: { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" },
  bevel: { boxShadow: SHADOWS.boardBevel },
});
