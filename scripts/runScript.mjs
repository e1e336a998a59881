import { spawnSync } from "node:child_process";
import path from "node:path";
import { buildSync } from "esbuild";

/**
 * Runs `entryPath` in Node and returns its exit status. The script is bundled first, because Node
 * resolves neither the `@/` alias nor imports without a file extension.
 */
export function runScript(entryPath, { scriptArguments = [], nodeFlags = [] } = {}) {
  const bundlePath = path.join("output", "bundles", `${entryPath}.cjs`);
  buildSync({
    entryPoints: [entryPath],
    outfile: bundlePath,
    bundle: true,
    packages: "external",
    platform: "node",
    sourcemap: "inline",
    tsconfig: "jsconfig.json",
  });
  const nodeArguments = [...nodeFlags, "--enable-source-maps", bundlePath, ...scriptArguments];
  return spawnSync(process.execPath, nodeArguments, { stdio: "inherit" }).status ?? 1;
}
