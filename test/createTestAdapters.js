import once from "lodash/once";
import { createFakeCloudStore } from "../dev/fakeCloudStore";
import { createFakeImageProcessor } from "../dev/fakeImageProcessor";
import { createFakeNetworkMonitor } from "../dev/fakeNetworkMonitor";
import { createFakeBilling } from "./fakeBilling";
import { createFakePhotoSource } from "./fakePhotoSource";
import { createMemoryAssetStore } from "./memoryAssetStore";
import { openSqlJsConnection } from "./sqlJsConnection";

function createMemorySettingsStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
}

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
