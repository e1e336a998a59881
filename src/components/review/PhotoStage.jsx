import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useServices } from "@/contexts/ServicesContext";
import { getContainedFrame } from "@/domain/capture/photoFrame";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useTranslation } from "@/hooks/useTranslation";

const BACKDROP_BLUR_RADIUS = 40;

/** Shows the whole photo over a blurred copy. `children({ frame, stageSize })` draws on top. */
export function PhotoStage({ photo, children }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { assets } = useServices();
  const [stageSize, handleLayout] = useLayoutSize();
  const frame = useMemo(
    () => photo && stageSize && getContainedFrame(photo, stageSize),
    [photo, stageSize],
  );

  return (
    <View
      testID="photo-stage"
      style={[styles.stage, { backgroundColor: colors.outlineVariant }]}
      onLayout={handleLayout}
    >
      {frame && (
        <>
          <Image
            accessibilityLabel=""
            source={assets.getUri(photo.name)}
            blurRadius={BACKDROP_BLUR_RADIUS}
            style={styles.backdrop}
          />
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
          <Image
            accessible
            accessibilityLabel={t("review.photo")}
            source={assets.getUri(photo.name)}
            style={[
              styles.photo,
              { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
            ]}
          />
          {children({ frame, stageSize })}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 180, overflow: "hidden" },
  backdrop: { position: "absolute", inset: -2 * BACKDROP_BLUR_RADIUS },
  photo: { position: "absolute" },
});
