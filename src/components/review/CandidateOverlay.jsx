import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useSharedValue, withTiming } from "react-native-reanimated";
import { Defs, Mask, Path, Rect } from "react-native-svg";
import { StageCanvas } from "@/components/capture/StageCanvas";
import { CHECK_MARK_SIZE, CheckMark } from "@/components/common/CheckMark";
import { SHADOWS } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { findTappedCandidate, getCheckboxCenter } from "@/domain/capture/candidateHitTest";
import { getPolygonPath } from "@/domain/capture/photoFrame";
import { OutlineLayer } from "./OutlineLayer";

const FADE_DURATION_MS = 600;

/** Dims everything but the selected candidates. */
function SelectionScrim({ candidates, frame }) {
  const { colors } = useAppTheme();

  return (
    <StageCanvas>
      <Defs>
        <Mask id="unselected-area">
          <Rect width="100%" height="100%" fill="white" />
          {candidates
            .filter(({ isSelected }) => isSelected)
            .map(({ id, outline }) => (
              <Path key={id} d={getPolygonPath(outline, frame)} fill="black" />
            ))}
        </Mask>
      </Defs>
      <Rect
        width="100%"
        height="100%"
        fill={colors.scrim}
        fillOpacity={0.45}
        mask="url(#unselected-area)"
      />
    </StageCanvas>
  );
}

function CandidateCheckMark({ candidate, frame }) {
  const { colors } = useAppTheme();
  const { x, y } = getCheckboxCenter(candidate, frame);
  const backgroundColor = candidate.isSelected ? colors.primary : colors.scrim;

  return (
    <CheckMark
      isChecked={candidate.isSelected}
      style={[styles.mark, { left: x, top: y, backgroundColor, borderColor: colors.onMedia }]}
    />
  );
}

/** The outlines and checkboxes on the photo. A screen reader uses the cards' checkboxes instead. */
export function CandidateOverlay({ candidates, frame, onToggle }) {
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((stagePoint) => {
      const candidate = findTappedCandidate(candidates, stagePoint, frame);
      if (candidate) {
        onToggle(candidate);
      }
    });

  return (
    <GestureDetector gesture={tap}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
          <SelectionScrim candidates={candidates} frame={frame} />
        </Animated.View>
        <OutlineLayer candidates={candidates} frame={frame} />
        <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
          {candidates.map((candidate) => (
            <CandidateCheckMark key={candidate.id} candidate={candidate} frame={frame} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  mark: { position: "absolute", margin: -CHECK_MARK_SIZE / 2, boxShadow: SHADOWS.raised },
});
