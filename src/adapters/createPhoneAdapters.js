import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAssetStore } from "./assetStore";
import { openDatabase } from "./database";
import { networkMonitor } from "./networkMonitor";

export function createPhoneAdapters() {
  const assetStore = createAssetStore();
  return {
    openDatabase,
    assetStore,
    settingsStorage: AsyncStorage,
    networkMonitor,
  };
}
