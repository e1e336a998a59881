import { useEffect } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import { normalizeDegrees } from "@/domain/board/geometry";
import { useCollectionStore } from "@/stores/collectionStore";

// Reanimated skips this animation under Reduce Motion.
const POSE_TIMING = { duration: 480, easing: Easing.bezier(0.3, 0, 0, 1) };

function animatePose(pose, nextPose) {
  "worklet";
  const currentPose = pose.get();
  // Starting from the nearest equivalent angle makes the magnet turn the short way.
  const rotation = nextPose.rotation + normalizeDegrees(currentPose.rotation - nextPose.rotation);
  pose.set({ ...currentPose, rotation });
  if (Object.keys(nextPose).some((key) => nextPose[key] !== currentPose[key])) {
    pose.set(withTiming(nextPose, POSE_TIMING));
  }
}

function registerControl(magnetControls, control) {
  magnetControls.modify((controls) => {
    "worklet";
    controls[control.target.magnetId] = control;
    return controls;
  });
}

function unregisterControl(magnetControls, magnetId) {
  magnetControls.modify((controls) => {
    "worklet";
    delete controls[magnetId];
    return controls;
  });
}

/**
 * Returns a magnet's shared `pose`, which animates to `transform`, and its `lift` from 0 to 1. The
 * canvas gesture sets both through `magnetControls`, so a frame of it updates no other magnet.
 */
export function useMagnetPose(
  { id: magnetId, aspectRatio, cutoutPath },
  transform,
  magnetControls,
) {
  const { x, y, scale, rotation, z } = transform;
  const hitMask = useCollectionStore(({ hitMasks }) => hitMasks.get(cutoutPath));
  const pose = useSharedValue({ x, y, scale, rotation });
  const lift = useSharedValue(0);

  useEffect(() => {
    scheduleOnUI(animatePose, pose, { x, y, scale, rotation });
  }, [pose, x, y, scale, rotation]);

  useEffect(() => {
    const target = { magnetId, aspectRatio, hitMask, z };
    registerControl(magnetControls, { target, pose, lift });
    return () => unregisterControl(magnetControls, magnetId);
  }, [magnetControls, magnetId, aspectRatio, hitMask, z, pose, lift]);

  return { pose, lift };
}
