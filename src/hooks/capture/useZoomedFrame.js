import { useEffect, useMemo, useState } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { getZoomedFrame, isQuadInView } from "@/domain/capture/photoFrame";

/**
 * Returns a shared value with the photo's frame, zoomed in on `quad`. The frame stays still during
 * a drag and after a small correction, and moves only to bring the quad back into view.
 */
export function useZoomedFrame(photo, stageSize, quad, isFrozen) {
  const [framedQuad, setFramedQuad] = useState(quad);
  const targetFrame = useMemo(
    () => getZoomedFrame(photo, stageSize, framedQuad),
    [photo, stageSize, framedQuad],
  );
  const frame = useSharedValue(targetFrame);

  if (!isFrozen && quad !== framedQuad && !isQuadInView(photo, stageSize, quad, targetFrame)) {
    setFramedQuad(quad);
  }

  useEffect(() => {
    frame.set(withTiming(targetFrame));
  }, [frame, targetFrame]);

  return frame;
}
