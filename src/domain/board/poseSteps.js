import { constrainPose } from "./geometry";

const MOVE_STEP = 0.05;
const SCALE_FACTOR = 1.2;
const ROTATION_STEP_DEGREES = 15;

const POSE_STEPS = {
  moveLeft: ({ x }) => ({ x: x - MOVE_STEP }),
  moveRight: ({ x }) => ({ x: x + MOVE_STEP }),
  moveUp: ({ y }) => ({ y: y - MOVE_STEP }),
  moveDown: ({ y }) => ({ y: y + MOVE_STEP }),
  enlarge: ({ scale }) => ({ scale: scale * SCALE_FACTOR }),
  shrink: ({ scale }) => ({ scale: scale / SCALE_FACTOR }),
  rotateLeft: ({ rotation }) => ({ rotation: rotation - ROTATION_STEP_DEGREES }),
  rotateRight: ({ rotation }) => ({ rotation: rotation + ROTATION_STEP_DEGREES }),
};

/** The fixed steps that replace gestures for a screen reader. */
export const POSE_STEP_NAMES = Object.keys(POSE_STEPS);

export function applyPoseStep(pose, stepName) {
  return constrainPose({ ...pose, ...POSE_STEPS[stepName](pose) });
}
