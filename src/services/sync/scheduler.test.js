import { CHANGE_DEBOUNCE_MS, DAY_MS, MIN_BACKOFF_MS } from "@/constants/sync";
import { createSyncedPair, renameMagnet, syncInOrder } from "../../../test/sync/devices";
import { getCalledKeys } from "../../../test/sync/inspection";
import { failCalls, runBeforeCall } from "../../../test/sync/interception";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] }));
afterEach(() => jest.useRealTimers());

const countListings = (device) => getCalledKeys(device, "list").length;

async function createScheduledPair() {
  const pair = await createSyncedPair();
  const stopScheduler = pair.phone.sync.startScheduler();
  await jest.advanceTimersByTimeAsync(0);
  return { ...pair, stopScheduler };
}

test("the scheduler syncs once at its start, and not again while nothing changes", async () => {
  const { phone } = await createScheduledPair();

  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(countListings(phone)).toBe(1);
});

test("edits in quick succession are uploaded once, after the last", async () => {
  const { phone, magnet } = await createScheduledPair();
  for (const name of ["First", "Second"]) {
    await renameMagnet(phone, magnet, name);
    await jest.advanceTimersByTimeAsync(CHANGE_DEBOUNCE_MS - 1);
  }
  expect(phone.sync.getStatus().pendingCount).toBe(1);

  await jest.advanceTimersByTimeAsync(1);

  expect(getCalledKeys(phone, "put")).toHaveLength(1);
});

test("reconnecting uploads the edits made offline", async () => {
  const { phone, magnet } = await createScheduledPair();
  phone.adapters.networkMonitor.setOnline(false);
  await renameMagnet(phone, magnet, "Offline");
  await jest.advanceTimersByTimeAsync(DAY_MS);

  phone.adapters.networkMonitor.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.sync.getStatus()).toMatchObject({ state: "ready", pendingCount: 0 });
});

test("a failed run is repeated with a growing delay", async () => {
  const { phone } = await createSyncedPair();
  failCalls(phone, "list");
  phone.sync.startScheduler();

  await jest.advanceTimersByTimeAsync((1 + 2 + 4) * MIN_BACKOFF_MS);

  expect(countListings(phone)).toBe(4);
});

test("a queued upload is confirmed without a further trigger", async () => {
  const { cloud, phone, magnet } = await createScheduledPair();
  cloud.configure({ defersUploads: true });
  await renameMagnet(phone, magnet, "Queued");
  await jest.advanceTimersByTimeAsync(CHANGE_DEBOUNCE_MS);

  cloud.completeUploads();
  await jest.advanceTimersByTimeAsync(MIN_BACKOFF_MS);

  expect(phone.sync.getStatus().pendingCount).toBe(0);
});

test("the delay starts over once a failing cloud recovers", async () => {
  const { cloud, phone, magnet } = await createScheduledPair();
  cloud.configure({ errorCode: "cloudRefused" });
  await renameMagnet(phone, magnet, "Queued");
  await jest.advanceTimersByTimeAsync(100 * MIN_BACKOFF_MS);
  cloud.configure({ errorCode: null, defersUploads: true });
  await phone.sync.retrySync();

  cloud.completeUploads();
  await jest.advanceTimersByTimeAsync(MIN_BACKOFF_MS);

  expect(phone.sync.getStatus().pendingCount).toBe(0);
});

test("the requests made during a run share one later run", async () => {
  const { phone } = await createSyncedPair();
  runBeforeCall(phone, "list", () => {
    phone.sync.requestSync();
    phone.sync.requestSync();
  });

  await syncInOrder(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(countListings(phone)).toBe(2);
});

test("a stopped scheduler starts no run", async () => {
  const { phone, magnet, stopScheduler } = await createScheduledPair();
  await renameMagnet(phone, magnet, "Edited");

  stopScheduler();
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(getCalledKeys(phone, "put")).toEqual([]);
});
