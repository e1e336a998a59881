import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useTranslation } from "@/hooks/useTranslation";
import { setPickedPhoto } from "@/stores/captureStore";
import { showSnackbarMessage } from "@/stores/snackbarStore";

/** Android can destroy the app while the camera is open. This opens that photo at the restart. */
export function usePendingPhotoRecovery() {
  const { photos } = useServices();
  const { translateError } = useTranslation();
  const navigation = useNavigation();

  const recoverPhoto = useEffectEvent(async () => {
    try {
      const pickedPhoto = await photos.getPendingPhoto();
      if (pickedPhoto) {
        setPickedPhoto(pickedPhoto);
        navigation.navigate("Capture");
        navigation.navigate("Review");
      }
    } catch (error) {
      showSnackbarMessage(translateError(error));
    }
  });

  useEffect(() => {
    recoverPhoto();
  }, []);
}
