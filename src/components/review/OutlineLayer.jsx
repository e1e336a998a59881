import { memo, useEffect } from "react";
import { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import { AnimatedPath, StageCanvas } from "@/components/capture/StageCanvas";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { convertToStagePoint, getPolygonPath } from "@/domain/capture/photoFrame";
import { getPerimeter } from "@/utils/geometry/polygon";

const DRAW_DURATION_MS = 700;
// The path's coordinates are rounded, so its length differs slightly from the perimeter.
const DASH_LENGTH_RATIO = 1.05;

/** An outline that draws itself in when it first appears. */
const CandidateOutline = memo(function CandidateOutline({ outline, isSelected, frame }) {
  const { colors } = useAppTheme();
  const stagePoints = outline.map((point) => convertToStagePoint(point, frame));
  const dashLength = getPerimeter(stagePoints) * DASH_LENGTH_RATIO;
  const hiddenFraction = useSharedValue(1);
  const dashProps = useAnimatedProps(() => ({
    strokeDashoffset: hiddenFraction.get() * dashLength,
  }));

  useEffect(() => {
    hiddenFraction.set(withTiming(0, { duration: DRAW_DURATION_MS }));
  }, [hiddenFraction]);

  return (
    <AnimatedPath
      animatedProps={dashProps}
      d={getPolygonPath(outline, frame)}
      fill="none"
      stroke={isSelected ? colors.mediaAccent : colors.onMedia}
      strokeWidth={isSelected ? 2.5 : 1.5}
      strokeDasharray={[dashLength, dashLength]}
      strokeLinejoin="round"
    />
  );
});

/** With `isMuted`, every outline looks unselected. */
export function OutlineLayer({ candidates, frame, isMuted }) {
  return (
    <StageCanvas>
      {candidates.map(({ id, outline, isSelected }) => (
        <CandidateOutline
          key={id}
          outline={outline}
          isSelected={isSelected && !isMuted}
          frame={frame}
        />
      ))}
    </StageCanvas>
  );
}
