import { AppError } from "@/domain/AppError";
import { interceptMethods } from "../interception";

const CLOUD_ERROR_CODES = ["cloudRefused", "cloudTimeout", "cloudStorageFull", "cloudNoAccount"];
const CLOUD_FAULT_PROBABILITY = 0.05;
const FILE_FAULT_PROBABILITY = 0.02;
const DATABASE_FAULT_PROBABILITY = 0.003;
const INTERLEAVING_PROBABILITY = 0.04;

/**
 * Makes the cloud, file and database calls of `device` fail at random while `world.hasFaults`, and
 * lets `runInterleavedStep` act in the middle of its runs.
 */
export async function injectFaults(world, device, runInterleavedStep) {
  const { random } = world;
  const isDrawn = (probability) => world.hasFaults && random.getNumber(0, 1) < probability;

  function throwAtRandom(probability, errorCodes) {
    if (isDrawn(probability)) {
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

  device.interceptCall = async (methodName, key, runCall) => {
    throwAtRandom(CLOUD_FAULT_PROBABILITY, CLOUD_ERROR_CODES);
    const result = await runCall();
    if (isDrawn(INTERLEAVING_PROBABILITY)) {
      await runInterleavedStep();
    }
    // The call took effect, but its response is lost.
    throwAtRandom(CLOUD_FAULT_PROBABILITY / 2, ["cloudTimeout"]);
    return result;
  };
  const { assetStore, openDatabase } = device.adapters;
  injectLocalFaults(assetStore, ["readBytes", "writeBytes", "removeFile"], FILE_FAULT_PROBABILITY);
  injectLocalFaults(await openDatabase(), ["runAsync", "getAllAsync"], DATABASE_FAULT_PROBABILITY);
}
