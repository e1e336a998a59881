import { useKeepAwake } from "expo-keep-awake";
import { StyleSheet, View } from "react-native";
import ProgressBar from "react-native-progress/Bar";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { AppText } from "@/components/common/AppText";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useTranslation } from "@/hooks/useTranslation";

const MAX_BAR_WIDTH = 360;
// The part of the bar that each phase fills. Images take most of the time.
const PHASE_RANGES = {
  checking: { start: 0, length: 0 },
  records: { start: 0, length: 0.25 },
  images: { start: 0.25, length: 0.75 },
};

export function ImportProgress({ progress: { phase, completedCount, totalCount } }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const width = Math.min(MAX_BAR_WIDTH, useSafeAreaFrame().width - 2 * SPACING.xxl);
  const isCounted = totalCount > 0;
  const { start, length } = PHASE_RANGES[phase];
  const fraction = isCounted ? start + (length * completedCount) / totalCount : start;
  const phaseLabel = t(`import.phases.${phase}`);
  // A locked screen would suspend the import. The release rejects if Android ended the activity.
  useKeepAwake("import", { suppressDeactivateWarnings: true });

  return (
    <EmptyPlaceholder
      illustration="cloud"
      title={t("import.runningTitle")}
      message={t("import.runningMessage")}
    >
      <ProgressBar
        accessible
        role="progressbar"
        aria-label={phaseLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        progress={fraction}
        indeterminate={!isCounted}
        useNativeDriver
        width={width}
        height={SPACING.sm}
        borderWidth={0}
        borderRadius={RADII.pill}
        color={colors.primary}
        unfilledColor={colors.outlineVariant}
      />
      <View style={[styles.labels, { width }]}>
        <AppText variant="label" style={styles.phase}>
          {phaseLabel}
        </AppText>
        {isCounted && (
          <AppText variant="footnote" color="onSurfaceVariant" style={styles.count}>
            {t("import.progressCount", { completedCount, totalCount })}
          </AppText>
        )}
      </View>
    </EmptyPlaceholder>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", gap: SPACING.sm },
  phase: { flex: 1 },
  count: { fontVariant: ["tabular-nums"] },
});
