import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useTranslation } from "@/hooks/useTranslation";
import { ConfirmDialog } from "./ConfirmDialog";

// The back button and the back gesture. A screen that has saved leaves by `replace` or `popTo`.
const GUARDED_ACTION_TYPES = ["GO_BACK", "POP"];

/** Asks before the user goes back from a screen while it `hasUnsavedWork`. */
export function DiscardGuard({ hasUnsavedWork, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (GUARDED_ACTION_TYPES.includes(action.type)) {
      Keyboard.dismiss();
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function discardWork() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      icon="alert-outline"
      title={title}
      message={message}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      onConfirm={discardWork}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
