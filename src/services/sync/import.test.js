import { TRANSFER_CONCURRENCY } from "@/constants/sync";
import { getImageKey } from "@/domain/sync/cloudKeys";
import { FAKE_ACCOUNT_ID } from "../../../dev/fakeCloudStore";
import { createTestMagnet, createTestServices } from "../../../test/factories";
import { createDevice, createSyncedPair, syncInOrder } from "../../../test/sync/devices";
import { cancelImportInPhase, createImportCase, MAGNET_COUNT } from "../../../test/sync/importCase";
import { getCalledKeys, readCollection } from "../../../test/sync/inspection";
import { failCalls, runBeforeCall } from "../../../test/sync/interception";

test("an import copies the whole collection, past the free limit", async () => {
  const { source, device } = await createImportCase();

  const summary = await device.sync.importCollection();

  expect(summary).toMatchObject({ magnetCount: MAGNET_COUNT, boardCount: 1 });
  expect(await readCollection(device)).toEqual(await readCollection(source));
});

test.each([
  ["cloudOffline", ({ device }) => device.adapters.networkMonitor.setOnline(false)],
  ["cloudNoAccount", ({ cloud }) => cloud.configure({ accountId: null })],
  ["cloudEmpty", ({ cloud }) => cloud.configure({ isEmpty: true })],
  ["cloudRefused", ({ device }) => failCalls(device, "get")],
  ["cloudFormatTooNew", ({ cloud }) => cloud.importSnapshot([["v2.magnet", Uint8Array.of(1)]])],
  ["storageFull", ({ device }) => (device.adapters.assetStore.remainingWriteCount = 5)],
])("an import rejects with %s", async (code, arrangeFailure) => {
  const importCase = await createImportCase();
  arrangeFailure(importCase);

  await expect(importCase.device.sync.importCollection()).rejects.toMatchObject({ code });
});

test("a cloud that holds only tombstones counts as empty", async () => {
  const { account, phone, magnet } = await createSyncedPair();
  await phone.magnets.deleteMagnets([magnet.id]);
  await syncInOrder(phone);
  const { sync } = await createDevice(account);

  await expect(sync.importCollection()).rejects.toMatchObject({ code: "cloudEmpty" });
});

test("a cloud whose only magnet this device has deleted counts as empty", async () => {
  const { phone, magnet } = await createSyncedPair();
  await phone.magnets.deleteMagnets([magnet.id]);

  await expect(phone.sync.importCollection()).rejects.toMatchObject({ code: "cloudEmpty" });
});

test("an import asks for consent", async () => {
  const { cloud, device } = await createImportCase();
  cloud.configure({ needsConsent: true });

  expect((await device.sync.importCollection()).magnetCount).toBe(MAGNET_COUNT);
});

test("progress counts every record, then every image", async () => {
  const { device } = await createImportCase();
  const events = [];
  const listExpectedEvents = (phase, totalCount) =>
    Array.from({ length: totalCount }, (value, index) => ({
      phase,
      completedCount: index + 1,
      totalCount,
    }));

  await device.sync.importCollection({ onProgress: (event) => events.push(event) });

  expect(events).toEqual([
    ...listExpectedEvents("records", MAGNET_COUNT + 2),
    ...listExpectedEvents("images", 2 * MAGNET_COUNT),
  ]);
});

test.each(["records", "images"])(
  "an import cancelled among the %s resumes after a restart",
  async (phase) => {
    const { cloud, source, device } = await createImportCase();
    await cancelImportInPhase(device, phase);

    const restartedServices = await createTestServices({ adapters: device.adapters });
    await restartedServices.sync.importCollection();

    const repeatedDownloadCount = getCalledKeys(device, "get").length - (await cloud.list()).length;
    expect(repeatedDownloadCount).toBeLessThanOrEqual(TRANSFER_CONCURRENCY);
    expect(await readCollection(device)).toEqual(await readCollection(source));
  },
);

test("cancelling does not wait for a cloud that never answers", async () => {
  const { device } = await createImportCase();
  const controller = new AbortController();
  runBeforeCall(device, "list", () => new Promise(() => controller.abort()));

  await expect(device.sync.importCollection({ signal: controller.signal })).rejects.toMatchObject({
    code: "cancelled",
  });
});

test("an import takes over the downloads of a running sync and of a waiting one", async () => {
  const { device } = await createImportCase();
  const onProgress = jest.fn();
  await device.sync.startFresh();
  const summary = new Promise((resolve) =>
    runBeforeCall(device, "list", () => {
      device.sync.requestSync();
      resolve(device.sync.importCollection({ onProgress }));
    }),
  );

  await device.sync.approveAccount(FAKE_ACCOUNT_ID);
  await summary;

  expect(onProgress).toHaveBeenCalledTimes(3 * MAGNET_COUNT + 2);
});

test("importing twice merges by id and keeps the local magnets", async () => {
  const { device } = await createImportCase();
  await createTestMagnet(device);

  await device.sync.importCollection();

  expect((await device.sync.importCollection()).magnetCount).toBe(MAGNET_COUNT + 1);
});

describe("an image that the cloud lacks", () => {
  async function importWithMissingImage() {
    const { cloud, source, device, magnets } = await createImportCase();
    await cloud.remove(getImageKey(magnets[3].cutoutPath));
    return { source, device, summary: await device.sync.importCollection() };
  }

  test("puts its magnet's name in the summary", async () => {
    const { summary } = await importWithMissingImage();

    expect(summary.report.incompleteRecordNames).toEqual(["Magnet 3"]);
  });

  test("is downloaded by a later sync", async () => {
    const { source, device } = await importWithMissingImage();
    expect(await device.queryRows("SELECT 1 FROM hitMasks")).toHaveLength(MAGNET_COUNT - 1);

    await device.settings.updateSettings({ onboardingCompleted: true });
    await syncInOrder(source, device);

    expect(await device.queryRows("SELECT 1 FROM hitMasks")).toHaveLength(MAGNET_COUNT);
  });
});

test("the summary counts a record that failed to download", async () => {
  const { device, magnets } = await createImportCase();
  failCalls(device, "get", { keyPart: magnets[3].id });

  expect(await device.sync.importCollection()).toMatchObject({
    magnetCount: MAGNET_COUNT - 1,
    report: { missingRecordCount: 1 },
  });
});

test("a finished import turns sync on", async () => {
  const { device } = await createImportCase();
  await device.sync.startFresh();
  await device.sync.disableSync();

  await device.sync.importCollection();

  expect((await device.sync.requestSync()).state).toBe("ready");
});

test("an import from a different account still asks before uploading to it", async () => {
  const { device } = await createImportCase();
  await device.sync.startFresh();
  await device.sync.approveAccount("previous");

  await device.sync.importCollection();

  expect((await device.sync.requestSync()).state).toBe("accountChanged");
});

test("an import does not copy the Collector unlock", async () => {
  const { device } = await createImportCase();

  await device.sync.importCollection();

  expect(device.settings.getSettings().collectorUnlocked).toBe(false);
});
