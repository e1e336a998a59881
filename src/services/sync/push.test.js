import { MIN_BACKOFF_MS, TRANSFER_CONCURRENCY } from "@/constants/sync";
import { AppError } from "@/domain/AppError";
import { createTestMagnet, createTestMagnets } from "../../../test/factories";
import {
  createDevicePair,
  createSyncedPair,
  renameMagnet,
  syncInOrder,
} from "../../../test/sync/devices";
import { findCloudKeys, getCalledKeys, getMagnetNames } from "../../../test/sync/inspection";
import { failCalls, restoreCalls, runBeforeCall } from "../../../test/sync/interception";

const OUTBOX_QUERY = "SELECT entity, attempts, lastError FROM outbox";

async function getSyncState({ magnets }, magnet) {
  return (await magnets.getMagnet(magnet.id)).syncState;
}

async function createPairWithEdit() {
  const pair = await createSyncedPair();
  await renameMagnet(pair.phone, pair.magnet, "Edited");
  return pair;
}

test("a sync with no changes makes one listing and no transfer", async () => {
  const { phone } = await createSyncedPair();

  await syncInOrder(phone);

  expect(phone.cloudCalls.map(({ methodName }) => methodName)).toEqual(["getAccount", "list"]);
});

test("one edit uploads one record and no image", async () => {
  const { phone, magnet } = await createPairWithEdit();

  await syncInOrder(phone);

  expect(getCalledKeys(phone, "put")).toEqual([expect.stringContaining(`magnet.${magnet.id}`)]);
  expect(await getSyncState(phone, magnet)).toBe("synced");
});

test("an edit made during an upload stays pending", async () => {
  const { phone, magnet } = await createPairWithEdit();
  runBeforeCall(phone, "put", () => renameMagnet(phone, magnet, "Edited again"));

  const { pendingCount } = await phone.sync.requestSync();

  expect([pendingCount, await getSyncState(phone, magnet)]).toEqual([1, "pending"]);
});

describe("on a cloud that only queues uploads", () => {
  test("a record waits until its images are uploaded", async () => {
    const { cloud, phone } = await createDevicePair({ defersUploads: true });
    const magnet = await createTestMagnet(phone);

    await syncInOrder(phone);
    expect(await findCloudKeys(cloud, magnet.id)).toHaveLength(0);

    cloud.completeUploads();
    await syncInOrder(phone);
    expect(await findCloudKeys(cloud, magnet.id)).toHaveLength(1);
  });

  test("a record is synced, and its predecessor removed, only once it is uploaded", async () => {
    const { cloud, phone, magnet } = await createPairWithEdit();
    cloud.configure({ defersUploads: true });

    await syncInOrder(phone);
    expect(await getSyncState(phone, magnet)).toBe("pending");
    expect(await findCloudKeys(cloud, magnet.id)).toHaveLength(2);

    cloud.completeUploads();
    await syncInOrder(phone);
    expect(await getSyncState(phone, magnet)).toBe("synced");
    expect(await findCloudKeys(cloud, magnet.id)).toEqual(getCalledKeys(phone, "put"));
  });

  test("an upload that the quota stalls is reported as full storage", async () => {
    const { phone } = await createSyncedPair();
    const stallEntry = (entry) => ({
      ...entry,
      isUploaded: false,
      uploadErrorCode: "cloudStorageFull",
    });
    phone.interceptCall = async (methodName, key, runCall) =>
      methodName === "list" ? (await runCall()).map(stallEntry) : runCall();

    expect(await phone.sync.requestSync()).toMatchObject({
      state: "error",
      errorCode: "cloudStorageFull",
    });
  });
});

describe("failures", () => {
  test.each([
    ["put", "cloudRefused"],
    ["put", "cloudTimeout"],
    ["put", "cloudStorageFull"],
    ["list", "cloudRefused"],
  ])("%s failing with %s counts an attempt and marks the record", async (methodName, errorCode) => {
    const { phone, magnet } = await createPairWithEdit();
    failCalls(phone, methodName, { errorCode });

    expect(await phone.sync.requestSync()).toMatchObject({ state: "error", errorCode });

    expect(await phone.queryRows(OUTBOX_QUERY)).toEqual([
      { entity: "magnet", attempts: 1, lastError: errorCode },
    ]);
    expect(await getSyncState(phone, magnet)).toBe("error");
  });

  test("the delay before the next attempt doubles", async () => {
    const { account, phone } = await createPairWithEdit();
    failCalls(phone, "put");
    const attemptCounts = [];

    for (let runIndex = 0; runIndex < 4; runIndex += 1) {
      await syncInOrder(phone);
      attemptCounts.push(getCalledKeys(phone, "put").length);
      account.nowMs += MIN_BACKOFF_MS;
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3]);
  });

  test("retrySync does not wait for the backoff", async () => {
    const { phone } = await createPairWithEdit();
    failCalls(phone, "put");
    await syncInOrder(phone);
    restoreCalls(phone);

    expect(await phone.sync.retrySync()).toMatchObject({ state: "ready", pendingCount: 0 });
  });

  test("a failing image blocks only its own magnet", async () => {
    const { phone, tablet } = await createDevicePair();
    const [failingMagnet] = await createTestMagnets(phone, 3);
    failCalls(phone, "put", { keyPart: failingMagnet.cutoutPath });

    await syncInOrder(phone, tablet);

    expect(await getMagnetNames(tablet)).toEqual(["Magnet 1", "Magnet 2"]);
  });

  test("a full cloud is not sent the remaining images", async () => {
    const { phone } = await createDevicePair({ isFull: true });
    await createTestMagnets(phone, 20);

    await syncInOrder(phone);

    expect(getCalledKeys(phone, "put")).toHaveLength(TRANSFER_CONCURRENCY);
  });

  test("offline, sync makes no call and leaves the outbox untouched", async () => {
    const { phone } = await createPairWithEdit();
    const entries = await phone.queryRows("SELECT * FROM outbox");
    phone.adapters.networkMonitor.setOnline(false);

    expect(await phone.sync.requestSync()).toMatchObject({ state: "offline", pendingCount: 1 });

    expect(phone.cloudCalls).toEqual([]);
    expect(await phone.queryRows("SELECT * FROM outbox")).toEqual(entries);
  });

  test("losing the connection during an upload counts no attempt", async () => {
    const { phone } = await createPairWithEdit();
    runBeforeCall(phone, "put", () => {
      phone.adapters.networkMonitor.setOnline(false);
      throw new AppError("cloudTimeout", "The connection was lost");
    });

    expect((await phone.sync.requestSync()).state).toBe("offline");

    expect(await phone.queryRows(OUTBOX_QUERY)).toEqual([
      { entity: "magnet", attempts: 0, lastError: null },
    ]);
  });
});
