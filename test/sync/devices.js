import { createDatabase } from "@/repositories/database";
import { setMetadata } from "@/repositories/metadata";
import { createFakeCloudStore, FAKE_ACCOUNT_ID } from "../../dev/fakeCloudStore";
import { createTestAdapters } from "../createTestAdapters";
import { createTestMagnet, createTestServices } from "../factories";
import { interceptMethods, restoreCalls } from "./interception";

const CLOUD_METHOD_NAMES = ["getAccount", "requestAccess", "list", "get", "put", "remove"];
const START_TIME_MS = Date.UTC(2026, 5, 1);

/** One cloud account and one clock, which any number of devices share. */
export function createAccount(cloudOptions) {
  return { cloud: createFakeCloudStore(cloudOptions), nowMs: START_TIME_MS, deviceCount: 0 };
}

// The id breaks ties, so a later device always wins one.
async function assignDeviceId(account, { openDatabase }) {
  account.deviceCount += 1;
  const deviceId = String(account.deviceCount).padStart(16, "0");
  const database = await createDatabase(await openDatabase());
  await database.runQuery((connection) => setMetadata(connection, "deviceId", deviceId));
}

/**
 * Returns the services of a new installation on `account`. `cloudCalls` logs its calls as
 * `{ methodName, key }`; a test can set `clockSkewMs` and replace `interceptCall`.
 */
export async function createDevice(account, settings) {
  const device = { cloudCalls: [], clockSkewMs: 0 };
  restoreCalls(device);
  const cloudStore = interceptMethods(
    account.cloud,
    CLOUD_METHOD_NAMES,
    (methodName, key, runCall) => {
      device.cloudCalls.push({ methodName, key });
      return device.interceptCall(methodName, key, runCall);
    },
  );
  const adapters = createTestAdapters({ cloudStore });
  await assignDeviceId(account, adapters);
  const services = await createTestServices({
    adapters,
    settings,
    getTime: () => account.nowMs + device.clockSkewMs,
  });
  return Object.assign(device, services);
}

/** Returns a device that is past onboarding and has agreed to sync with `account`. */
export async function createLinkedDevice(account) {
  const device = await createDevice(account, {
    onboardingCompleted: true,
    collectorUnlocked: true,
  });
  await device.sync.approveAccount(FAKE_ACCOUNT_ID);
  await device.sync.requestSync();
  return device;
}

/** Returns an account with two linked devices. */
export async function createDevicePair(cloudOptions) {
  const account = createAccount(cloudOptions);
  const phone = await createLinkedDevice(account);
  const tablet = await createLinkedDevice(account);
  return { account, cloud: account.cloud, phone, tablet };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync.requestSync();
  }
}

/** Returns a device pair that has synced one magnet, with empty call logs. */
export async function createSyncedPair() {
  const pair = await createDevicePair();
  const magnet = await createTestMagnet(pair.phone);
  await syncInOrder(pair.phone, pair.tablet);
  pair.phone.cloudCalls = [];
  pair.tablet.cloudCalls = [];
  pair.account.nowMs += 1000;
  return { ...pair, magnet };
}

export function renameMagnet({ magnets }, magnet, name) {
  return magnets.updateMagnets([magnet.id], { name });
}
