import { Image } from "expo-image";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { IconBadge } from "@/components/common/IconBadge";
import { SectionCard } from "@/components/common/SectionCard";
import { ILLUSTRATIONS } from "@/constants/illustrations";
import { SPACING } from "@/constants/theme";
import { useIsCompactHeight } from "@/hooks/capture/useIsCompactHeight";
import { useTranslation } from "@/hooks/useTranslation";

const TIP_ICONS = {
  surface: "view-grid-outline",
  light: "white-balance-sunny",
  angle: "perspective-less",
};

export function CaptureTips() {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const gap = isCompact ? SPACING.sm : SPACING.lg;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { gap }]}>
      <Image
        accessibilityLabel=""
        source={ILLUSTRATIONS.captureTip}
        contentFit="contain"
        style={styles.illustration}
      />
      <AppText role="heading" variant={isCompact ? "header" : "title"} align="center">
        {t("capture.headline")}
      </AppText>
      <SectionCard style={{ gap, padding: gap }}>
        {Object.entries(TIP_ICONS).map(([tipName, icon]) => (
          <View key={tipName} style={styles.tip}>
            <IconBadge icon={icon} />
            <AppText variant={isCompact ? "footnote" : "body"} style={styles.tipText}>
              {t(`capture.tips.${tipName}`)}
            </AppText>
          </View>
        ))}
      </SectionCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  illustration: { flexGrow: 1, minHeight: 120, maxHeight: 280 },
  tip: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  tipText: { flex: 1 },
});
