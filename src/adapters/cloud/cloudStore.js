import { Platform } from "react-native";
import { loadDriveAuthorizationModule } from "../../../modules/drive-authorization";
import { loadICloudStoreModule } from "../../../modules/icloud-store";
import { createDriveStore } from "./driveStore";
import { createICloudStore } from "./iCloudStore";

/** The phone's CloudStore: iCloud on iOS and Google Drive on Android. */
export function createCloudStore(settingsStorage) {
  return Platform.OS === "ios"
    ? createICloudStore(loadICloudStoreModule(), settingsStorage)
    : createDriveStore(loadDriveAuthorizationModule());
}
