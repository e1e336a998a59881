import { DAY_MS, RETENTION_MS } from "@/constants/sync";
import { getImageKey } from "@/domain/sync/cloudKeys";
import { createTestImage, createTestMagnet } from "../../../test/factories";
import { createSyncedPair, renameMagnet, syncInOrder } from "../../../test/sync/devices";
import { findCloudKeys, getMagnetNames } from "../../../test/sync/inspection";
import { failCalls } from "../../../test/sync/interception";

async function createPairWithDeletion() {
  const pair = await createSyncedPair();
  await pair.phone.magnets.deleteMagnets([pair.magnet.id]);
  return pair;
}

/** Syncs `device` before and after `durationMs` pass. */
async function syncAroundInterval(account, device, durationMs) {
  await syncInOrder(device);
  account.nowMs += durationMs;
  await syncInOrder(device);
}

describe("tombstones", () => {
  test.each([
    [29, 1],
    [31, 0],
  ])("after %i days, the database holds %i", async (dayCount, rowCount) => {
    const { account, phone } = await createPairWithDeletion();

    await syncAroundInterval(account, phone, dayCount * DAY_MS);

    expect(await phone.queryRows("SELECT id FROM magnets")).toHaveLength(rowCount);
  });

  test("a tombstone that is not uploaded is never purged", async () => {
    const { account, phone } = await createPairWithDeletion();
    failCalls(phone, "put");

    await syncAroundInterval(account, phone, 90 * DAY_MS);

    expect(await phone.queryRows("SELECT deleted FROM magnets")).toEqual([{ deleted: 1 }]);
  });

  test("the cloud keeps only the id and updatedAt of a deleted magnet", async () => {
    const { cloud, phone, magnet } = await createPairWithDeletion();

    await syncInOrder(phone);

    const files = await Promise.all((await findCloudKeys(cloud, magnet.id)).map(cloud.get));
    expect(files.map((bytes) => JSON.parse(new TextDecoder().decode(bytes)))).toEqual([
      { id: magnet.id, updatedAt: expect.any(String) },
    ]);
  });

  test("a device that was offline for 60 days does not resurrect a magnet", async () => {
    const { account, phone, tablet } = await createPairWithDeletion();
    await syncAroundInterval(account, phone, 60 * DAY_MS);

    await syncInOrder(tablet, phone);

    expect([await getMagnetNames(phone), await getMagnetNames(tablet)]).toEqual([[], []]);
  });

  test("a later edit wins over a tombstone and restores the removed images", async () => {
    const { account, phone, tablet, magnet } = await createPairWithDeletion();
    await syncAroundInterval(account, phone, 60 * DAY_MS);

    await renameMagnet(tablet, magnet, "Kept");
    await syncInOrder(tablet, phone);

    expect(await getMagnetNames(phone)).toEqual(["Kept"]);
    expect(await phone.adapters.assetStore.hasFile(magnet.cutoutPath)).toBe(true);
  });
});

describe("cloud images", () => {
  test.each([
    [29, 2],
    [30, 0],
  ])("%i days after a deletion, the cloud holds %i", async (dayCount, imageCount) => {
    const { account, cloud, phone } = await createPairWithDeletion();

    await syncAroundInterval(account, phone, dayCount * DAY_MS);

    expect(await findCloudKeys(cloud, ".asset.")).toHaveLength(imageCount);
  });

  test("an original stays while another magnet shares it", async () => {
    const { account, cloud, phone, magnet } = await createPairWithDeletion();
    await createTestMagnet(phone, { originalPath: magnet.originalPath });

    await syncAroundInterval(account, phone, RETENTION_MS);

    expect(await findCloudKeys(cloud, magnet.originalPath)).toHaveLength(1);
    expect(await findCloudKeys(cloud, magnet.cutoutPath)).toHaveLength(0);
  });

  test("no image is removed while a record fails to download", async () => {
    const { account, cloud, phone, tablet, magnet } = await createPairWithDeletion();
    await createTestMagnet(tablet, { originalPath: magnet.originalPath });
    await syncInOrder(phone, tablet);
    failCalls(phone, "get");

    await syncAroundInterval(account, phone, RETENTION_MS);

    expect(await findCloudKeys(cloud, magnet.originalPath)).toHaveLength(1);
  });

  test("no image is removed while the cloud holds a newer format", async () => {
    const { account, cloud, phone } = await createPairWithDeletion();
    await cloud.put("v2.magnet.json", Uint8Array.of(1));

    await syncAroundInterval(account, phone, RETENTION_MS);

    expect(await findCloudKeys(cloud, ".asset.")).toHaveLength(2);
  });

  test("an image that is uploaded again after its removal gets a new retention period", async () => {
    const { account, cloud, phone, magnet } = await createPairWithDeletion();
    await syncAroundInterval(account, phone, RETENTION_MS);
    await cloud.put(getImageKey(magnet.cutoutPath), createTestImage(magnet.cutoutPath));

    await syncInOrder(phone);

    expect(await findCloudKeys(cloud, magnet.cutoutPath)).toHaveLength(1);
  });
});
