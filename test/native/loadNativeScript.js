import { spawnSync } from "node:child_process";
import path from "node:path";
import { buildSync } from "esbuild";
import { buildRunner } from "./buildRunner";

function bundleScript(entryPath) {
  const bundlePath = path.join("output", "native", "bundles", entryPath);
  const contents = `
    import { startScript } from "./test/native/host/eventLoop";
    import { main } from "./${entryPath}";
    startScript(main);`;
  buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    outfile: bundlePath,
    bundle: true,
    tsconfig: "jsconfig.json",
  });
  return bundlePath;
}

/**
 * Resolves to a function that calls the `main(input)` of `entryPath` in the native runner and
 * returns its result. Both pass as JSON. The JIT compiler is off, because Hermes has none.
 */
export async function loadNativeScript(entryPath) {
  const runnerPath = await buildRunner();
  const bundlePath = bundleScript(entryPath);

  return (input) => {
    const { status, signal, stdout, stderr } = spawnSync(
      runnerPath,
      [bundlePath, JSON.stringify(input)],
      {
        encoding: "utf8",
        env: { ...process.env, JSC_useJIT: "0" },
        maxBuffer: Infinity,
      },
    );
    if (status !== 0) {
      throw new Error(`${entryPath} ended with ${signal ?? `status ${status}`}: ${stderr}`);
    }
    // The binding prints OpenCV's errors before the result.
    return JSON.parse(stdout.split("\n").at(-1));
  };
}
