import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadStoreBillingModule } from "../../modules/store-billing";
import { applyAppearance } from "./appearance";
import { createAssetStore } from "./assetStore";
import { createCloudStore } from "./cloud/cloudStore";
import { openDatabase } from "./database";
import { NativeDatePicker } from "./datePicker/NativeDatePicker";
import { createNativeImageProcessor } from "./imageProcessor";
import { networkMonitor } from "./networkMonitor";
import { createPhotoSource } from "./photoSource";
import { createStoreBilling } from "./storeBilling";

export function createPhoneAdapters() {
  const assetStore = createAssetStore();
  return {
    openDatabase,
    assetStore,
    settingsStorage: AsyncStorage,
    networkMonitor,
    applyAppearance,
    DatePicker: NativeDatePicker,
    photoSource: createPhotoSource(assetStore),
    imageProcessor: createNativeImageProcessor(assetStore),
    cloudStore: createCloudStore(AsyncStorage),
    billing: createStoreBilling(loadStoreBillingModule()),
  };
}
