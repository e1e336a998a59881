import { CommonActions, useNavigation } from "@react-navigation/native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";
import { toCalendarDate } from "@/domain/dates";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFreeSlots } from "@/hooks/useFreeSlots";
import { useTranslation } from "@/hooks/useTranslation";
import { useUpgradePrompt } from "@/hooks/useUpgradePrompt";
import { useCaptureStore } from "@/stores/captureStore";

const CAPTURE_ROUTE_NAMES = ["Capture", "Review"];

/** Saves the selected candidates and opens Edit. At the free limit it offers Upgrade first. */
export function useSaveSelected() {
  const { t, formatShortDate } = useTranslation();
  const navigation = useNavigation();
  const promptUpgrade = useUpgradePrompt();
  const { freeSlotCount } = useFreeSlots("magnet");
  const session = useCaptureStore((state) => state.session);
  const [isLimitPromptVisible, setIsLimitPromptVisible] = useState(false);
  const hideLimitPrompt = () => setIsLimitPromptVisible(false);

  /** Edit replaces Capture and Review, so that leaving it returns to where the capture began. */
  function editSavedMagnets() {
    const { savedMagnetIds, photo } = session.getState();
    const params = { magnetIds: savedMagnetIds, takenOn: photo.takenOn };
    navigation.dispatch((state) => {
      const routes = state.routes
        .filter(({ name }) => !CAPTURE_ROUTE_NAMES.includes(name))
        .concat({ name: "MagnetEdit", params });
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  async function saveCandidates() {
    const date = formatShortDate(toCalendarDate(new Date()));
    const { unsavedCount } = await session.saveSelected(t("review.defaultName", { date }));
    if (unsavedCount > 0) {
      setIsLimitPromptVisible(true);
    } else if (navigation.isFocused()) {
      notificationAsync(NotificationFeedbackType.Success);
      editSavedMagnets();
    }
  }

  const [saveSelected, isSaving] = useAsyncAction(() =>
    freeSlotCount > 0 ? saveCandidates() : setIsLimitPromptVisible(true),
  );

  const [upgradeAndSave, isUpgrading] = useAsyncAction(async () => {
    hideLimitPrompt();
    if (await promptUpgrade("magnetLimit")) {
      await saveCandidates();
    }
  });

  return {
    saveSelected,
    isSaving: isSaving || isUpgrading,
    isLimitPromptVisible,
    hideLimitPrompt,
    upgradeAndSave,
    editSavedMagnets,
  };
}
