import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";
import { useUpgradePrompt } from "@/hooks/useUpgradePrompt";
import { useSettingsStore } from "@/stores/settingsStore";
import { showSnackbarMessage } from "@/stores/snackbarStore";

/** Returns `choosePhoto()`, which offers Upgrade when needed and goes on after the purchase. */
export function usePhotoBackground(editor) {
  const { t, translateError } = useTranslation();
  const { photos } = useServices();
  const promptUpgrade = useUpgradePrompt();
  const collectorUnlocked = useSettingsStore((settings) => settings.collectorUnlocked);

  function reportPickError(error) {
    const isDenied = error.code === "libraryPermissionDenied";
    const settingsAction = { label: t("capture.openSettings"), onPress: photos.openSettings };
    showSnackbarMessage(translateError(error), isDenied ? settingsAction : undefined);
  }

  const [choosePhoto] = useAsyncAction(async () => {
    const isAllowed = collectorUnlocked || (await promptUpgrade("photoBackground"));
    const pickResult = isAllowed && (await photos.pickPhoto("library").catch(reportPickError));
    if (pickResult) {
      editor.setBackground({ backgroundType: "photo", backgroundRef: pickResult.photo.name });
      await pickResult.releaseAssets();
    }
  });

  return choosePhoto;
}
