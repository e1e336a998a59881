import { useAnimatedProps, useDerivedValue } from "react-native-reanimated";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { getPolygonPath } from "@/domain/capture/photoFrame";
import { AnimatedPath, StageCanvas } from "./StageCanvas";

const EMPTY_PATH = "M0 0";

/** Outlines `polygon` and dims the stage around it. `polygon` and `frame` are shared values. */
export function SelectionOverlay({ polygon, frame, stageSize, isInvalid }) {
  const { colors } = useAppTheme();
  const stagePath = `M0 0H${stageSize.width}V${stageSize.height}H0Z`;

  const polygonPath = useDerivedValue(() =>
    polygon.get().length > 0 ? getPolygonPath(polygon.get(), frame.get()) : EMPTY_PATH,
  );
  const outlineProps = useAnimatedProps(() => ({ d: polygonPath.get() }));
  const scrimProps = useAnimatedProps(() => ({
    d: polygon.get().length > 2 ? stagePath + polygonPath.get() : EMPTY_PATH,
  }));

  return (
    <StageCanvas>
      <AnimatedPath
        animatedProps={scrimProps}
        fill={colors.scrim}
        fillRule="evenodd"
        fillOpacity={0.7}
      />
      <AnimatedPath
        animatedProps={outlineProps}
        fill="none"
        stroke={isInvalid ? colors.error : colors.mediaAccent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </StageCanvas>
  );
}
