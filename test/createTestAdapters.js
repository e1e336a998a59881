import once from "lodash/once";
import { createFakeCloudStore } from "../dev/fakeCloudStore";
import { createFakeImageProcessor } from "../dev/fakeImageProcessor";
import { createFakeNetworkMonitor } from "../dev/fakeNetworkMonitor";
import { createFakeBilling } from "./fakeBilling";
import { createFakePhotoSource } from "./fakePhotoSource";
import { createMemoryAssetStore } from "./memoryAssetStore";
import { createMemorySettingsStorage } from "./memorySettingsStorage";
import { openSqlJsConnection } from "./sqlJsConnection";

/** One phone in memory. Building services on the same adapters again models a restart. */
export function createTestAdapters(overrides = {}) {
  const assetStore = createMemoryAssetStore();
  return {
    openDatabase: once(() => openSqlJsConnection()),
    assetStore,
    settingsStorage: createMemorySettingsStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    cloudStore: createFakeCloudStore(),
    photoSource: createFakePhotoSource(assetStore),
    imageProcessor: createFakeImageProcessor(assetStore),
    billing: createFakeBilling(),
    ...overrides,
  };
}
