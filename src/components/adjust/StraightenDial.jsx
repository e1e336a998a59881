import { selectionAsync } from "expo-haptics";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { MAX_STRAIGHTEN_DEGREES } from "@/domain/capture/crop";
import { useDraggedValue } from "@/hooks/capture/useDraggedValue";
import { useTranslation } from "@/hooks/useTranslation";
import { DialRuler, POINTS_PER_DEGREE } from "./DialRuler";

const SNAP_TO_ZERO_DEGREES = 0.25;
const STEP_DEGREES = { increment: 0.5, decrement: -0.5 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_DEGREES).map((name) => ({ name }));

/** Limits `degrees` to the dial's range and rounds it to one decimal. */
function snapDegrees(degrees) {
  "worklet";
  const clampedDegrees = clamp(degrees, -MAX_STRAIGHTEN_DEGREES, MAX_STRAIGHTEN_DEGREES);
  return Math.abs(degrees) < SNAP_TO_ZERO_DEGREES ? 0 : Math.round(clampedDegrees * 10) / 10;
}

export function StraightenDial({ degrees, onChange }) {
  const { t, language } = useTranslation();
  const { sharedValue: sharedDegrees, reportChange } = useDraggedValue(degrees, onChange);
  const startDegrees = useSharedValue(0);
  const numberFormat = useMemo(
    () => new Intl.NumberFormat(language, { minimumFractionDigits: 1 }),
    [language],
  );
  const valueText = t("adjust.degrees", { degrees: numberFormat.format(degrees) });

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      startDegrees.set(sharedDegrees.get());
    })
    .onUpdate(({ translationX }) => {
      const nextDegrees = snapDegrees(startDegrees.get() - translationX / POINTS_PER_DEGREE);
      if (nextDegrees === 0 && sharedDegrees.get() !== 0) {
        scheduleOnRN(selectionAsync);
      }
      sharedDegrees.set(nextDegrees);
      scheduleOnRN(reportChange, nextDegrees, true);
    })
    .onEnd(() => {
      scheduleOnRN(reportChange, sharedDegrees.get(), false);
    });

  function stepDegrees({ nativeEvent: { actionName } }) {
    onChange(snapDegrees(degrees + STEP_DEGREES[actionName]));
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t("adjust.straighten")}
        aria-valuemin={-MAX_STRAIGHTEN_DEGREES}
        aria-valuemax={MAX_STRAIGHTEN_DEGREES}
        aria-valuenow={Math.round(degrees)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepDegrees}
      >
        <View style={styles.labels}>
          <AppText
            variant="label"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {t("adjust.straighten")}
          </AppText>
          <AppText
            variant="label"
            color={degrees === 0 ? "onSurface" : "primary"}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {valueText}
          </AppText>
        </View>
        <DialRuler degrees={sharedDegrees} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  labels: { alignItems: "center", marginBottom: SPACING.xs },
  name: { position: "absolute", left: 0 },
});
