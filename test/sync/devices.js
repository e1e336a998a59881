import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import { createDatabase } from "@/repositories/database";
import { setMetadata } from "@/repositories/metadata";
import { TABLE_NAMES } from "@/repositories/records";
import { createFakeCloudStore, FAKE_ACCOUNT_ID } from "../../dev/fakeCloudStore";
import { createTestAdapters } from "../createTestAdapters";
import { createTestServices } from "../factories";

const CLOUD_METHOD_NAMES = ["getAccount", "requestAccess", "list", "get", "put", "remove"];
const START_TIME_MS = Date.UTC(2026, 5, 1);

/** Routes each of `methodNames` through `interceptCall(methodName, firstArgument, runCall)`. */
export function interceptMethods(target, methodNames, interceptCall) {
  const methods = mapValues(
    pick(target, methodNames),
    (method, methodName) =>
      (...callArguments) =>
        interceptCall(methodName, callArguments[0], () => method(...callArguments)),
  );
  return { ...target, ...methods };
}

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
  const device = {
    cloudCalls: [],
    clockSkewMs: 0,
    interceptCall: (methodName, key, runCall) => runCall(),
  };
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

/** Runs `action` once, just before the first call of `methodName` that `device` makes. */
export function runBeforeCall(device, methodName, action) {
  let hasRun = false;
  device.interceptCall = async (calledName, key, runCall) => {
    if (calledName === methodName && !hasRun) {
      hasRun = true;
      await action();
    }
    return runCall();
  };
}

export function getCalledKeys({ cloudCalls }, methodName) {
  return cloudCalls.filter((call) => call.methodName === methodName).map(({ key }) => key);
}

/** Returns the live rows of each table, in a form that is equal on devices that are in sync. */
export async function readCollection({ queryRows }) {
  const collection = {};
  for (const tableName of Object.values(TABLE_NAMES)) {
    const rows = await queryRows(`SELECT * FROM ${tableName} WHERE deleted = 0 ORDER BY id`);
    collection[tableName] = rows.map(({ syncState, ...row }) => row);
  }
  return collection;
}
