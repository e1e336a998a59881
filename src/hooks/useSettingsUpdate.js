import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "./useAsyncAction";

/** Returns `updateSettings(changes)`, which reports a failed write in the snackbar. */
export function useSettingsUpdate() {
  const [updateSettings] = useAsyncAction(useServices().settings.updateSettings);
  return updateSettings;
}
