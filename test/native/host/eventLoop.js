// The timers and the clock that React Native provides and a bare JavaScriptCore lacks.
const { host } = globalThis;
const timerCallbacks = [];

// The pipeline only yields with a delay of 0, so timers run in order of creation.
globalThis.setTimeout = (callback) => timerCallbacks.push(callback);
globalThis.performance = { now: host.getTimeMs };

host.runNextTimer = () => {
  const callback = timerCallbacks.shift();
  callback?.();
  return callback !== undefined;
};

/** Runs `main(input)`. main.cpp prints its result once no timer is left. */
export function startScript(main) {
  const setOutputError = (error) => {
    host.getOutputJson = () => {
      throw error;
    };
  };
  setOutputError(new Error("The script is waiting for a promise that nothing will settle"));
  main(JSON.parse(host.inputJson)).then((output) => {
    host.getOutputJson = () => JSON.stringify(output);
  }, setOutputError);
}
