import { MAX_RECORD_BYTES } from "@/constants/sync";
import { AppError } from "@/domain/AppError";
import { encodeRecord } from "@/domain/sync/cloudContent";
import { getImageKey, getRecordKey } from "@/domain/sync/cloudKeys";
import { createTestMagnet, createTestTransform } from "../../../test/factories";
import {
  createDevicePair,
  createLinkedDevice,
  createSyncedPair,
  renameMagnet,
  syncInOrder,
} from "../../../test/sync/devices";
import { findCloudKeys, getCalledKeys, getMagnetNames } from "../../../test/sync/inspection";

const LATER_TIMESTAMP = "2030-01-01T00:00:00.000Z";
const encodeText = (text) => new TextEncoder().encode(text);
const encodeWith = (changes) => (record) => encodeRecord({ ...record, ...changes });

/** Returns a synced pair whose cloud has a later version of the magnet, with the given content. */
async function createPairWithLaterFile(encodeContent, { deleted = false } = {}) {
  const pair = await createSyncedPair();
  const record = { ...pair.magnet, name: "Later", updatedAt: LATER_TIMESTAMP, deleted };
  const key = getRecordKey("magnet", record);
  await pair.cloud.put(key, encodeContent(record));
  return { ...pair, key };
}

test.each([
  ["truncated JSON", () => encodeText('{"id":')],
  ["a JSON value that is no object", () => encodeText("null")],
  ["an empty name", encodeWith({ name: "" })],
  ["a name that SQLite would refuse", encodeWith({ name: "\0name" })],
  ["a price without a currency", encodeWith({ price: 3 })],
  ["a date that does not exist", encodeWith({ purchaseDate: "2023-02-29" })],
  ["a path outside the asset directory", encodeWith({ cutoutPath: "../SQLite/lodestone.db" })],
  ["a timestamp that contradicts its key", encodeWith({ updatedAt: "2031-01-01T00:00:00.000Z" })],
  ["too many bytes", encodeWith({ cropOptions: { padding: "x".repeat(MAX_RECORD_BYTES) } })],
])("a record with %s is skipped, reported and kept", async (description, encodeContent) => {
  const { cloud, phone, magnet } = await createPairWithLaterFile(encodeContent);

  const status = await phone.sync.requestSync();

  expect(status).toMatchObject({ state: "ready", report: { skippedFileCount: 1 } });
  expect(await getMagnetNames(phone)).toEqual(["Colosseum"]);
  expect(await findCloudKeys(cloud, magnet.id)).toHaveLength(2);
});

test("a record with an unknown field is accepted", async () => {
  const { phone } = await createPairWithLaterFile(encodeWith({ rating: 5 }));

  await syncInOrder(phone);

  expect(await getMagnetNames(phone)).toEqual(["Later"]);
});

test("a malformed tombstone deletes nothing", async () => {
  const { phone } = await createPairWithLaterFile(() => encodeText(""), { deleted: true });

  await syncInOrder(phone);

  expect(await getMagnetNames(phone)).toEqual(["Colosseum"]);
});

test("an oversized record is not downloaded", async () => {
  const { phone } = await createPairWithLaterFile(() => new Uint8Array(MAX_RECORD_BYTES + 1));

  await syncInOrder(phone);

  expect(getCalledKeys(phone, "get")).toEqual([]);
});

test("a malformed record is downloaded only once", async () => {
  const { phone, key } = await createPairWithLaterFile(() => encodeText(""));

  await syncInOrder(phone, phone);

  expect(getCalledKeys(phone, "get")).toEqual([key]);
});

test("a new device takes the last valid version before a malformed one", async () => {
  const { account } = await createPairWithLaterFile(() => encodeText(""));

  expect(await getMagnetNames(await createLinkedDevice(account))).toEqual(["Colosseum"]);
});

test("a malformed record stays in the cloud after a later edit replaces it", async () => {
  const { account, cloud, phone, magnet, key } = await createPairWithLaterFile(() =>
    encodeText(""),
  );
  await syncInOrder(phone);
  account.nowMs = Date.parse(LATER_TIMESTAMP) + 1;

  await renameMagnet(phone, magnet, "Latest");
  await syncInOrder(phone);

  expect(await findCloudKeys(cloud)).toContain(key);
});

test("a placement whose id does not derive from its board and magnet is skipped", async () => {
  const { cloud, phone, magnet } = await createSyncedPair();
  const placement = { ...magnet, ...createTestTransform(magnet.id), boardId: magnet.id };
  await cloud.put(getRecordKey("placement", placement), encodeRecord(placement));

  expect((await phone.sync.requestSync()).report.skippedFileCount).toBe(1);
});

test.each([
  ["v2.magnet.json", true],
  ["v1.asset.../../lodestone.db", false],
])("the file %s is reported, and neither read nor removed", async (key, hasNewerFormat) => {
  const { cloud, phone } = await createSyncedPair();
  await cloud.put(key, Uint8Array.of(1));

  const { report } = await phone.sync.requestSync();

  expect(report).toMatchObject({ skippedFileCount: 1, hasNewerFormat });
  expect(phone.cloudCalls.filter((call) => call.key)).toEqual([]);
});

describe("images", () => {
  async function createPairBeforePull() {
    const pair = await createDevicePair();
    const magnet = await createTestMagnet(pair.phone);
    await syncInOrder(pair.phone);
    return { ...pair, magnet };
  }

  async function expectImageSkipped(device, assetName) {
    const { report } = await device.sync.requestSync();
    expect(report).toMatchObject({ skippedFileCount: 1, incompleteRecordNames: ["Colosseum"] });
    expect(await device.adapters.assetStore.hasFile(assetName)).toBe(false);
  }

  test("a file that is not an image is skipped", async () => {
    const { cloud, tablet, magnet } = await createPairBeforePull();
    await cloud.put(getImageKey(magnet.originalPath), encodeText("<html>"));

    await expectImageSkipped(tablet, magnet.originalPath);
  });

  test("a cutout that does not decode is skipped", async () => {
    const { tablet, magnet } = await createPairBeforePull();
    tablet.adapters.imageProcessor.renderDerivatives = () =>
      Promise.reject(new AppError("unreadableImage", "The PNG is truncated"));

    await expectImageSkipped(tablet, magnet.cutoutPath);
  });
});
