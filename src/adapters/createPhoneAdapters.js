import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadStoreBillingModule } from "../../modules/store-billing";
import { createAssetStore } from "./assetStore";
import { createCloudStore } from "./cloud/cloudStore";
import { openDatabase } from "./database";
import { networkMonitor } from "./networkMonitor";
import { createStoreBilling } from "./storeBilling";

export function createPhoneAdapters() {
  const assetStore = createAssetStore();
  return {
    openDatabase,
    assetStore,
    settingsStorage: AsyncStorage,
    networkMonitor,
    cloudStore: createCloudStore(AsyncStorage),
    billing: createStoreBilling(loadStoreBillingModule()),
  };
}
