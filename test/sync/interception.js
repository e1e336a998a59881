import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import { AppError } from "@/domain/AppError";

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

/** Makes each call of `methodName` whose key contains `keyPart` reject with `errorCode`. */
export function failCalls(device, methodName, { keyPart = "", errorCode = "cloudRefused" } = {}) {
  device.interceptCall = async (calledName, key = "", runCall) => {
    if (calledName === methodName && key.includes(keyPart)) {
      throw new AppError(errorCode, `Injected failure of ${methodName} for ${key}`);
    }
    return runCall();
  };
}

export function restoreCalls(device) {
  device.interceptCall = (methodName, key, runCall) => runCall();
}
