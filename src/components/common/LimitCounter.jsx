import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { COMPACT_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { FREE_LIMITS } from "@/domain/freeLimits";
import { useFreeSlots } from "@/hooks/useFreeSlots";
import { useTranslation } from "@/hooks/useTranslation";
import { useUpgradePrompt } from "@/hooks/useUpgradePrompt";
import { AppText } from "./AppText";

/** The free tier's "n / limit" for `entity`. It opens Upgrade, and is hidden for a Collector. */
export function LimitCounter({ entity }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const promptUpgrade = useUpgradePrompt();
  const { recordCount, freeSlotCount } = useFreeSlots(entity);
  const usage = `${recordCount} / ${FREE_LIMITS[entity]}`;

  if (freeSlotCount === Infinity) {
    return null;
  }
  return (
    <AppPressable
      aria-label={t(`limitCounter.${entity}`, { usage })}
      style={styles.target}
      onPress={() => promptUpgrade()}
    >
      <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
        <AppText variant="label" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {usage}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  pill: { borderRadius: RADII.pill, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
