import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { appendCorner, CORNER_COUNT } from "@/domain/capture/markedArea";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { revealCandidate, useCaptureStore } from "@/stores/captureStore";
import { getBoundingBox } from "@/utils/geometry/polygon";

const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };
const IDLE_STATE = { tool: null, corners: [], error: null };

/** Marking an area by hand. `tool` is "rectangle", "corners", or null while nothing is marked. */
export function useAreaMarking() {
  const session = useCaptureStore((state) => state.session);
  const [{ tool, corners, error }, setState] = useState(IDLE_STATE);
  const updateState = (changes) => setState((state) => ({ ...state, error: null, ...changes }));
  const stopMarking = () => setState(IDLE_STATE);
  useAndroidBackButton(tool !== null, stopMarking);

  const [submitArea, isSubmitting] = useAsyncAction(async (addArea) => {
    try {
      revealCandidate(await addArea());
      stopMarking();
    } catch (areaError) {
      updateState({ error: areaError });
    }
  });

  function addCorner(corner) {
    const nextCorners = appendCorner(corners, corner);
    selectionAsync();
    updateState({ corners: nextCorners });
    if (nextCorners.length === CORNER_COUNT) {
      submitArea(() => session.addQuad(nextCorners));
    }
  }

  return {
    tool,
    corners,
    remainingCornerCount: Math.max(1, CORNER_COUNT - corners.length),
    error,
    isSubmitting,
    startMarking: (nextTool) => setState({ ...IDLE_STATE, tool: nextTool }),
    stopMarking,
    addCorner,
    removeLastCorner: () => updateState({ corners: corners.slice(0, -1) }),
    addRectangle: (diagonal) => submitArea(() => session.addRegion(getBoundingBox(diagonal))),
    addWholePhoto: () => submitArea(() => session.addRegion(WHOLE_PHOTO)),
  };
}
