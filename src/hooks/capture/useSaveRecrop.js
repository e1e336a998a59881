import { useNavigation } from "@react-navigation/native";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";
import { useCaptureStore } from "@/stores/captureStore";
import { showSnackbarMessage } from "@/stores/snackbarStore";

/** Returns `[saveRecrop, isSaving]`. Saving returns to the magnet's details. */
export function useSaveRecrop(magnetId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useCaptureStore((state) => state.session);

  return useAsyncAction(async () => {
    await session.saveCrop();
    showSnackbarMessage(t("recrop.saved"));
    if (navigation.isFocused()) {
      navigation.popTo("MagnetDetail", { magnetId });
    }
  });
}
