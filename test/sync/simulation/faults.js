import { AppError } from "@/domain/AppError";
import { interceptMethods } from "../interception";

const CLOUD_ERROR_CODES = ["cloudRefused", "cloudTimeout", "cloudStorageFull", "cloudNoAccount"];
const CLOUD_FAULT_PROBABILITY = 0.05;
const FILE_FAULT_PROBABILITY = 0.02;
const DATABASE_FAULT_PROBABILITY = 0.003;
const INTERLEAVING_PROBABILITY = 0.04;

/**
 * While `simulation.hasFaults`, makes the cloud, file and database calls of `device` fail at
 * random, and calls `runInterleavedStep` during its runs.
 */
export async function injectFaults(simulation, device, runInterleavedStep) {
  const { random } = simulation;
  const shouldInject = (probability) =>
    simulation.hasFaults && random.getNumber(0, 1) < probability;

  function throwAtRandom(probability, errorCodes) {
    if (shouldInject(probability)) {
      throw new AppError(random.pickItem(errorCodes), "Injected fault");
    }
  }

  function injectLocalFaults(adapter, methodNames, probability) {
    async function interceptCall(methodName, firstArgument, runCall) {
      throwAtRandom(probability, ["storageFull", "unknown"]);
      return runCall();
    }
    Object.assign(adapter, interceptMethods(adapter, methodNames, interceptCall));
  }

  // As on iCloud, a queued file is visible only to the device that wrote it.
  const writtenKeys = new Set();
  const isVisible = ({ key, isUploaded }) => isUploaded || writtenKeys.has(key);

  device.interceptCall = async (methodName, key, runCall) => {
    throwAtRandom(CLOUD_FAULT_PROBABILITY, CLOUD_ERROR_CODES);
    if (methodName === "put") {
      writtenKeys.add(key);
    }
    const result = await runCall();
    if (shouldInject(INTERLEAVING_PROBABILITY)) {
      await runInterleavedStep();
    }
    // The call took effect, but its response is lost.
    throwAtRandom(CLOUD_FAULT_PROBABILITY / 2, ["cloudTimeout"]);
    return methodName === "list" ? result.filter(isVisible) : result;
  };
  const { assetStore, openDatabase } = device.adapters;
  injectLocalFaults(assetStore, ["readBytes", "writeBytes", "removeFile"], FILE_FAULT_PROBABILITY);
  injectLocalFaults(await openDatabase(), ["runAsync", "getAllAsync"], DATABASE_FAULT_PROBABILITY);
}
