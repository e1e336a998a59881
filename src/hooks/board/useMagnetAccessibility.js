import { applyPoseStep, POSE_STEP_NAMES } from "@/domain/board/poseSteps";
import { useTranslation } from "@/hooks/useTranslation";
import { memoizeByReference } from "@/utils/memoizeByReference";

const listActions = memoizeByReference((t) => [
  ...["activate", ...POSE_STEP_NAMES].map((name) => ({
    name,
    label: t(`boardEditor.actions.${name}`),
  })),
  { name: "remove", label: t("boardEditor.remove") },
]);

/** Returns the props that let a screen reader select, move, resize, rotate and remove a magnet. */
export function useMagnetAccessibility({ editor, magnet, transform, isSelected }) {
  const { t } = useTranslation();

  function handleAction({ nativeEvent: { actionName } }) {
    editor.selectMagnet(magnet.id);
    if (actionName === "remove") {
      editor.removeMagnet(magnet.id);
    } else if (POSE_STEP_NAMES.includes(actionName)) {
      editor.transformMagnet(magnet.id, applyPoseStep(transform, actionName));
    }
  }

  const text = t("boardEditor.pose", {
    x: Math.round(transform.x * 100),
    y: Math.round(transform.y * 100),
    size: Math.round(transform.scale * 100),
    rotation: Math.round(transform.rotation),
  });
  return {
    accessible: true,
    role: "button",
    "aria-label": magnet.name,
    accessibilityState: { selected: isSelected },
    accessibilityValue: { text },
    accessibilityActions: listActions(t),
    onAccessibilityAction: handleAction,
  };
}
