import AsyncStorage from "@react-native-async-storage/async-storage";
import once from "lodash/once";
import { openDatabase } from "@/adapters/database";
import { createBrowserAssetStore } from "./browserAssetStore";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { createFakeCloudStore } from "./fakeCloudStore";
import { createFakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createBrowserPhotoSource } from "./photos/browserPhotoSource";
import { createPreviewBilling } from "./preview/createPreviewBilling";
import { getCloudOptions, loadPreviewSnapshot } from "./preview/previewCloud";
import { useSwitches } from "./preview/switches";
import { createBrowserImageProcessor } from "./vision/browserImageProcessor";

// The seed, the app and the reset share one connection.
const getConnection = once(openDatabase);

async function openPreviewDatabase() {
  if (useSwitches.getState().databaseFailure) {
    throw new Error("Cannot open the database while databaseFailure is on");
  }
  return getConnection();
}

function applyBrowserAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === "system" ? "light dark" : appearance;
}

export async function createPreviewAdapters() {
  const assetStore = await createBrowserAssetStore();
  const networkMonitor = createFakeNetworkMonitor();
  const cloudStore = createFakeCloudStore({ loadSnapshot: loadPreviewSnapshot });

  function applySwitches(switches) {
    networkMonitor.setOnline(!switches.offline);
    cloudStore.configure(getCloudOptions(switches));
  }
  applySwitches(useSwitches.getState());
  useSwitches.subscribe(applySwitches);

  return {
    openDatabase: openPreviewDatabase,
    assetStore,
    settingsStorage: AsyncStorage,
    networkMonitor,
    applyAppearance: applyBrowserAppearance,
    DatePicker: BrowserDatePicker,
    photoSource: createBrowserPhotoSource(assetStore),
    imageProcessor: createBrowserImageProcessor(assetStore),
    cloudStore,
    billing: createPreviewBilling(),
  };
}
