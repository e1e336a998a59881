import { runScript } from "./runScript.mjs";

const [entryPath, ...scriptArguments] = process.argv.slice(2);
process.exitCode = runScript(entryPath, { scriptArguments });
