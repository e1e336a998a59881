import { execFileSync } from "node:child_process";
import memoize from "lodash/memoize";

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Runs one of the expo package's executables ("cli" or "autolinking") and returns its output. */
export function runExpoTool(toolName, toolArguments) {
  const toolPath = `node_modules/expo/bin/${toolName}`;
  return execFileSync(process.execPath, [toolPath, ...toolArguments], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
}

/** Lists the Expo modules that a build for `platform` ("apple" or "android") links. */
export const listLinkedModules = memoize((platform) => {
  const output = runExpoTool("autolinking", ["resolve", "--platform", platform, "--json"]);
  return JSON.parse(output).modules;
});
