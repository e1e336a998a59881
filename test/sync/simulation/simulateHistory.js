import { DAY_MS } from "@/constants/sync";
import { AppError } from "@/domain/AppError";
import { v5 as createNameUuid } from "uuid";
import { createTestImage } from "../../factories";
import { createRandom } from "../../scenes/random";
import { createAccount, createLinkedDevice } from "../devices";
import { applyRandomEdit } from "./edits";
import { injectFaults } from "./faults";
import { assertConverged } from "./invariants";
import { createVersionLog } from "./versionLog";

const DEVICE_COUNT = 3;
const STEPS_PER_PHASE = 25;
const OFFLINE_DURATION_MS = 60 * DAY_MS;
const MAX_CONVERGENCE_ROUND_COUNT = 10;
// Steps of 0 ms give edits on different devices the same timestamp.
const SHORT_STEPS_MS = [0, 0, 1, 60_000, 3_600_000];
const CLOCK_SKEWS_MS = [0, 300_000, 3 * DAY_MS, 400 * DAY_MS].flatMap((skewMs) => [
  skewMs,
  -skewMs,
]);

async function editCollection({ random }, device) {
  try {
    await applyRandomEdit(device, random);
  } catch (error) {
    // An edit can meet an injected fault, or a record that a concurrent pull has just deleted.
    if (!(error instanceof AppError)) {
      throw error;
    }
  }
}

async function syncDevice(simulation, device) {
  // An interleaved step would otherwise wait for the run that it has suspended.
  if (!device.isSyncing) {
    device.isSyncing = true;
    await device.sync.requestSync();
    device.isSyncing = false;
  }
}

function skewClock({ random }, device) {
  device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
}

function completeUploads({ cloud }) {
  cloud.completeUploads();
}

function wipeCloud(simulation) {
  simulation.cloud.importSnapshot([]);
  simulation.wipeCount += 1;
}

const STEPS = [
  [editCollection, 24],
  [syncDevice, 20],
  [completeUploads, 8],
  [skewClock, 2],
  [wipeCloud, 1],
].flatMap(([runStep, weight]) => Array(weight).fill(runStep));

function runRandomStep(simulation) {
  return simulation.random.pickItem(STEPS)(
    simulation,
    simulation.random.pickItem(simulation.devices),
  );
}

async function runPhase(simulation, stepDurationsMs) {
  for (let stepIndex = 0; stepIndex < STEPS_PER_PHASE; stepIndex += 1) {
    const previousWipeCount = simulation.wipeCount;
    simulation.nowMs += simulation.random.pickItem(stepDurationsMs);
    await runRandomStep(simulation);
    if (simulation.wipeCount > previousWipeCount) {
      await simulation.versionLog.markErasedDeletions();
    }
  }
}

async function createSimulation(seed) {
  const random = createRandom(seed);
  const account = createAccount({ defersUploads: random.pickItem([true, false]) });
  const simulation = { ...account, random, devices: [], hasFaults: false, wipeCount: 0 };
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    const device = await createLinkedDevice(simulation);
    const { imageProcessor, assetStore } = device.adapters;
    imageProcessor.renderCutout = async (photo, crop, cutoutName) => {
      await assetStore.readBytes(photo.name);
      await assetStore.writeBytes(cutoutName, createTestImage(cutoutName));
    };
    await injectFaults(simulation, device, () => runRandomStep(simulation));
    simulation.devices.push(device);
  }
  return Object.assign(simulation, {
    versionLog: createVersionLog(simulation.devices),
    hasFaults: true,
  });
}

/** Syncs without faults until a whole round transfers and removes nothing. */
async function syncUntilConverged(simulation) {
  simulation.hasFaults = false;
  for (let roundIndex = 0; roundIndex < MAX_CONVERGENCE_ROUND_COUNT; roundIndex += 1) {
    for (const device of simulation.devices) {
      device.cloudCalls = [];
      simulation.cloud.completeUploads();
      await device.sync.retrySync();
    }
    if (simulation.devices.every(({ cloudCalls }) => cloudCalls.every(({ key }) => !key))) {
      return;
    }
  }
  throw new Error(`Transfers continue after ${MAX_CONVERGENCE_ROUND_COUNT} rounds`);
}

async function runHistory(seed) {
  const simulation = await createSimulation(seed);
  const { networkMonitor } = simulation.devices[0].adapters;
  await runPhase(simulation, SHORT_STEPS_MS);
  networkMonitor.setOnline(false);
  await runPhase(simulation, [OFFLINE_DURATION_MS / STEPS_PER_PHASE]);
  networkMonitor.setOnline(true);
  await runPhase(simulation, SHORT_STEPS_MS);
  await syncUntilConverged(simulation);

  // A new installation shows that the cloud alone holds the whole collection.
  const devices = [...simulation.devices, await createLinkedDevice(simulation)];
  const counts = await assertConverged(devices, simulation.cloud, simulation.versionLog);
  for (const { adapters } of devices) {
    await (await adapters.openDatabase()).closeAsync();
  }
  return { ...counts, wipeCount: simulation.wipeCount };
}

/** Runs the history that `seed` determines, and throws if it breaks an invariant of sync. */
export async function simulateHistory(seed) {
  // Ids decide the order of rows and so of faults, which makes them part of the seeded state.
  let idCount = 0;
  crypto.randomUUID = () => createNameUuid(`${seed}.${(idCount += 1)}`, createNameUuid.URL);
  try {
    return await runHistory(seed);
  } finally {
    delete crypto.randomUUID;
  }
}
