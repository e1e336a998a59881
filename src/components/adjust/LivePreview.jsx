import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Defs, Path, Pattern, Rect } from "react-native-svg";
import { IconButton } from "@/components/button/IconButton";
import { StageCanvas } from "@/components/capture/StageCanvas";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useIsCompactHeight } from "@/hooks/capture/useIsCompactHeight";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/hooks/useTranslation";

const HEIGHT = 168;
const COMPACT_HEIGHT = 100;

function Checkerboard() {
  const { colors } = useAppTheme();

  return (
    <StageCanvas>
      <Defs>
        <Pattern id="checkerboard" width={24} height={24} patternUnits="userSpaceOnUse">
          <Path d="M0 0h12v24h12v-12h-24z" fill={colors.outlineVariant} fillOpacity={0.5} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#checkerboard)" />
    </StageCanvas>
  );
}

function PreviewError({ message }) {
  const isCompact = useIsCompactHeight();
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.content}>
      {!isCompact && <AppIcon name="alert-outline" color="error" />}
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} align="center">
        {message}
      </AppText>
    </View>
  );
}

/** The cutout as it will be saved, between the rotate buttons, or the reason why there is none. */
export function LivePreview({ cutout, error, onRotate }) {
  const { t, translateError } = useTranslation();
  const { colors } = useAppTheme();
  const { assets } = useServices();
  const height = useIsCompactHeight() ? COMPACT_HEIGHT : HEIGHT;
  const buttonStyle = [styles.button, { backgroundColor: colors.background }];

  if (error) {
    return (
      <View style={[styles.card, { minHeight: height, backgroundColor: colors.errorContainer }]}>
        <PreviewError message={translateError(error)} />
      </View>
    );
  }
  return (
    <View style={[styles.card, { height, backgroundColor: colors.surface }]}>
      <Checkerboard />
      <IconButton
        icon="rotate-left"
        label={t("adjust.rotateLeft")}
        style={buttonStyle}
        onPress={() => onRotate(-1)}
      />
      <View style={styles.content}>
        {cutout ? (
          <Image
            accessible
            accessibilityLabel={t("adjust.preview")}
            source={assets.getUri(cutout.cutoutPath)}
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </View>
      <IconButton
        icon="rotate-right"
        label={t("adjust.rotateRight")}
        style={buttonStyle}
        onPress={() => onRotate(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    overflow: "hidden",
  },
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
  button: { alignSelf: "center", borderRadius: RADII.pill },
});
