import { createTestMagnet } from "../../../test/factories";
import { createSyncedPair, syncInOrder } from "../../../test/sync/devices";
import { cancelImportInPhase, createImportCase } from "../../../test/sync/importCase";
import { getMagnetNames } from "../../../test/sync/inspection";

test("a first import drops what a cancelled one copied from another account", async () => {
  const { cloud, device } = await createImportCase();
  await cancelImportInPhase(device, "images");
  const { cloud: otherCloud } = await createSyncedPair();
  cloud.configure({ accountId: "different" });
  cloud.importSnapshot(await otherCloud.exportSnapshot());

  await device.sync.importCollection();

  expect(await getMagnetNames(device)).toEqual(["Colosseum"]);
});

test("starting fresh after a cancelled import empties the device and leaves the cloud", async () => {
  const { cloud, device } = await createImportCase();
  const snapshot = await cloud.exportSnapshot();
  await cancelImportInPhase(device, "images");

  await device.sync.startFresh();
  await syncInOrder(device);

  expect(await device.queryRows("SELECT id FROM magnets")).toEqual([]);
  expect(await device.adapters.assetStore.listNames()).toEqual([]);
  expect(await cloud.exportSnapshot()).toEqual(snapshot);
});

test("starting fresh keeps magnets that were on the device before a cancelled import", async () => {
  const { device } = await createImportCase();
  await createTestMagnet(device, { name: "Local" });
  await cancelImportInPhase(device, "records");

  await device.sync.startFresh();

  expect(await getMagnetNames(device)).toContain("Local");
});
