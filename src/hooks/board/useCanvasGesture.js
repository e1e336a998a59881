import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  addTouches,
  createGestureState,
  moveTouches,
  removeTouches,
} from "@/domain/board/gestureState";

const LIFT_SPRING = { duration: 180, dampingRatio: 0.65 };

function playSettleHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}

function playSnapHaptic() {
  selectionAsync();
}

/**
 * The canvas's one gesture, which runs on the UI thread and tells `editor` only its start and its
 * result. Each magnet registers itself in the returned `magnetControls`; see useMagnetPose.js.
 */
export function useCanvasGesture({ editor, selectedMagnetId, canvasWidth }) {
  const { beginGesture, endGesture } = editor;
  const magnetControls = useSharedValue({});
  // The held magnet, or else the selected one. React learns of a new selection only on release.
  const activeMagnetId = useSharedValue(selectedMagnetId);
  const gestureState = useSharedValue(null);

  useEffect(() => {
    activeMagnetId.set(selectedMagnetId);
  }, [activeMagnetId, selectedMagnetId]);

  function animateLift(target, lift) {
    "worklet";
    magnetControls.get()[target?.magnetId]?.lift.set(withSpring(lift, LIFT_SPRING));
  }

  function handleTouchesDown({ changedTouches }, stateManager) {
    "worklet";
    if (gestureState.get() === null) {
      const targets = Object.values(magnetControls.get()).map(({ target, pose }) => ({
        ...target,
        pose: pose.get(),
      }));
      gestureState.set(createGestureState({ targets, selectedMagnetId, canvasWidth }));
      stateManager.activate();
      scheduleOnRN(beginGesture);
    }
    animateLift(gestureState.get().target, 0);
    gestureState.set(addTouches(gestureState.get(), changedTouches));
    const { target } = gestureState.get();
    animateLift(target, 1);
    activeMagnetId.set(target?.magnetId ?? selectedMagnetId);
  }

  function handleTouchesMove({ changedTouches }) {
    "worklet";
    const previousState = gestureState.get();
    if (previousState === null) {
      return;
    }
    gestureState.set(moveTouches(previousState, changedTouches));
    const { target, hasMoved } = gestureState.get();
    if (target && hasMoved) {
      magnetControls.get()[target.magnetId]?.pose.set(target.pose);
      if (target.pose.rotation === 0 && previousState.target.pose.rotation !== 0) {
        scheduleOnRN(playSnapHaptic);
      }
    }
  }

  function finishGesture() {
    "worklet";
    if (gestureState.get() === null) {
      return;
    }
    const { target, hasMoved } = gestureState.get();
    const movedPose = target && hasMoved ? target.pose : null;
    gestureState.set(null);
    animateLift(target, 0);
    scheduleOnRN(endGesture, target?.magnetId ?? null, movedPose);
    if (movedPose) {
      scheduleOnRN(playSettleHaptic);
    }
  }

  function handleTouchesEnd({ changedTouches }, stateManager) {
    "worklet";
    if (gestureState.get() === null) {
      return;
    }
    gestureState.set(removeTouches(gestureState.get(), changedTouches));
    if (gestureState.get().touches.length === 0) {
      finishGesture();
      stateManager.end();
    }
  }

  const gesture = Gesture.Manual()
    .withTestId("board-gesture")
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(handleTouchesEnd)
    .onTouchesCancelled(handleTouchesEnd)
    .onFinalize(finishGesture);

  return { gesture, magnetControls, activeMagnetId };
}
