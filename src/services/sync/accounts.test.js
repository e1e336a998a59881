import { createTestMagnet, createTestMagnets } from "../../../test/factories";
import {
  createAccount,
  createDevice,
  createDevicePair,
  createSyncedPair,
  renameMagnet,
  syncInOrder,
} from "../../../test/sync/devices";
import { findCloudKeys, getMagnetNames } from "../../../test/sync/inspection";
import { runBeforeCall } from "../../../test/sync/interception";

/** Returns a device that chose "Start fresh" and then saved a magnet. */
async function createFreshDevice(account) {
  const device = await createDevice(account);
  await device.sync.startFresh();
  await createTestMagnet(device, { name: "Fresh" });
  return device;
}

test("sync makes no call before onboarding", async () => {
  const device = await createDevice(createAccount());

  await syncInOrder(device);

  expect(device.cloudCalls).toEqual([]);
});

test("sync is on after onboarding when the account's cloud is empty", async () => {
  const account = createAccount();
  const device = await createFreshDevice(account);

  await syncInOrder(device);

  expect(await findCloudKeys(account.cloud, ".magnet.")).toHaveLength(1);
});

test("a successful sync stores its time as lastSyncAt", async () => {
  const account = createAccount();
  const device = await createFreshDevice(account);

  await syncInOrder(device);

  expect(device.settings.getSettings().lastSyncAt).toBe(new Date(account.nowMs).toISOString());
});

test("only enableSync asks for consent", async () => {
  const device = await createFreshDevice(createAccount({ needsConsent: true }));
  expect((await device.sync.requestSync()).state).toBe("noAccount");

  await device.sync.enableSync();

  expect(await device.sync.requestSync()).toMatchObject({ state: "ready", pendingCount: 0 });
});

test("enableSync rejects without an account", async () => {
  const device = await createFreshDevice(createAccount({ accountId: null }));

  await expect(device.sync.enableSync()).rejects.toMatchObject({ code: "cloudNoAccount" });
});

test("disableSync stops the uploads of a running sync", async () => {
  const { cloud, phone } = await createDevicePair();
  await createTestMagnets(phone, 20);
  runBeforeCall(phone, "put", phone.sync.disableSync);

  await syncInOrder(phone, phone);

  expect(phone.sync.getStatus().state).toBe("off");
  expect((await findCloudKeys(cloud)).length).toBeLessThan(20);
});

describe("starting fresh beside a cloud collection", () => {
  test("sync pauses and changes neither collection", async () => {
    const { account, cloud } = await createSyncedPair();
    const snapshot = await cloud.exportSnapshot();
    const device = await createFreshDevice(account);

    expect((await device.sync.requestSync()).state).toBe("mergeRequired");

    expect(await getMagnetNames(device)).toEqual(["Fresh"]);
    expect(await cloud.exportSnapshot()).toEqual(snapshot);
  });

  test("approveAccount merges the two", async () => {
    const { account, phone } = await createSyncedPair();
    const device = await createFreshDevice(account);
    const { accountId } = await device.sync.requestSync();

    await device.sync.approveAccount(accountId);
    await syncInOrder(device, phone);

    expect(await getMagnetNames(device)).toEqual(["Colosseum", "Fresh"]);
    expect(await getMagnetNames(phone)).toEqual(["Colosseum", "Fresh"]);
  });

  test("sync pauses even if its first listing was empty by mistake", async () => {
    const { account, cloud } = await createSyncedPair();
    const device = await createDevice(account, { onboardingCompleted: true });
    cloud.configure({ isEmpty: true });
    await syncInOrder(device);
    cloud.configure({ isEmpty: false });

    expect((await device.sync.requestSync()).state).toBe("mergeRequired");
  });
});

describe("a different account", () => {
  test("sync asks before it uploads, and removes nothing", async () => {
    const { cloud, phone } = await createSyncedPair();
    cloud.configure({ accountId: "different" });

    expect((await phone.sync.requestSync()).state).toBe("accountChanged");

    expect(await getMagnetNames(phone)).toEqual(["Colosseum"]);
    expect(await findCloudKeys(cloud)).toEqual([]);
  });

  test("approveAccount uploads the whole collection", async () => {
    const { cloud, phone } = await createSyncedPair();
    cloud.configure({ accountId: "different" });

    await phone.sync.approveAccount("different");
    await syncInOrder(phone);

    expect(await findCloudKeys(cloud)).toHaveLength(3);
  });

  test("a change of account during the pull uploads nothing", async () => {
    const { cloud, phone, tablet, magnet } = await createSyncedPair();
    await renameMagnet(tablet, magnet, "Edited");
    await syncInOrder(tablet);
    await createTestMagnet(phone);
    runBeforeCall(phone, "get", () => cloud.configure({ accountId: "different" }));

    await syncInOrder(phone);

    expect(await findCloudKeys(cloud)).toEqual([]);
  });
});
