import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { setPickedPhoto } from "@/stores/captureStore";

/** Picks a photo and opens Review on it. An origin is "camera" or "library". */
export function usePhotoPicker() {
  const { photos } = useServices();
  const navigation = useNavigation();
  const [origin, setOrigin] = useState(null);
  const [error, setError] = useState(null);

  const [pickPhoto, isPicking] = useAsyncAction(async (nextOrigin) => {
    setOrigin(nextOrigin);
    setError(null);
    const pickedPhoto = await photos.pickPhoto(nextOrigin).catch(setError);
    if (pickedPhoto && navigation.isFocused()) {
      setPickedPhoto(pickedPhoto);
      navigation.navigate("Review");
    } else {
      await pickedPhoto?.releaseAssets();
    }
  });

  const [openSettings] = useAsyncAction(async () => {
    await photos.openSettings();
    setError(null);
  });

  return {
    error,
    deniedOrigin: error?.code === `${origin}PermissionDenied` ? origin : null,
    pendingOrigin: isPicking ? origin : null,
    pickPhoto,
    openSettings,
  };
}
