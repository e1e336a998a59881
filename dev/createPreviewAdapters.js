import AsyncStorage from "@react-native-async-storage/async-storage";
import once from "lodash/once";
import { openDatabase } from "@/adapters/database";
import { createBrowserAssetStore } from "./browserAssetStore";
import { createFakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createPreviewBilling } from "./preview/createPreviewBilling";
import { useSwitches } from "./preview/switches";

// The seed, the app and the reset share one connection.
const getConnection = once(openDatabase);

async function openPreviewDatabase() {
  if (useSwitches.getState().databaseFailure) {
    throw new Error("Cannot open the database while databaseFailure is on");
  }
  return getConnection();
}

export async function createPreviewAdapters() {
  const assetStore = await createBrowserAssetStore();
  const networkMonitor = createFakeNetworkMonitor();

  function applySwitches(switches) {
    networkMonitor.setOnline(!switches.offline);
  }
  applySwitches(useSwitches.getState());
  useSwitches.subscribe(applySwitches);

  return {
    openDatabase: openPreviewDatabase,
    assetStore,
    settingsStorage: AsyncStorage,
    networkMonitor,
    billing: createPreviewBilling(),
  };
}
