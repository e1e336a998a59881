import { readdirSync } from "node:fs";
import path from "node:path";
import { compareNames } from "./compareNames";
import { findNativeCalls } from "./findNativeCalls";
import { parseNativeSource } from "./parseNativeSource";
import { listLinkedModules } from "./runExpoTool";

const SOURCE_EXTENSIONS = { apple: ".swift", android: ".kt" };

const LOCAL_MODULES = {
  "drive-authorization": { platforms: ["android"], caller: "src/adapters/cloud/driveTokens.js" },
  "icloud-store": { platforms: ["apple"], caller: "src/adapters/cloud/iCloudStore.js" },
  "store-billing": { platforms: ["apple", "android"], caller: "src/adapters/storeBilling.js" },
};

/** Autolinking drops a module without a podspec or a build.gradle, and reports no error. */
function getLinkedClassNames(moduleName, platform) {
  const linked = listLinkedModules(platform).filter((entry) => entry.packageName === moduleName);
  const targets = platform === "apple" ? linked : linked.flatMap(({ projects }) => projects);
  return targets.flatMap(({ modules }) => modules.map((entry) => entry.class ?? entry.classifier));
}

async function checkModule(moduleName, platform) {
  const directory = path.join("modules", moduleName);
  const sources = [];
  for (const fileName of readdirSync(directory, { recursive: true })) {
    if (fileName.endsWith(SOURCE_EXTENSIONS[platform])) {
      sources.push(await parseNativeSource(path.join(directory, fileName)));
    }
  }
  const syntaxErrors = sources.flatMap((source) => source.syntaxErrors);
  if (syntaxErrors.length > 0) {
    return syntaxErrors;
  }

  const subject = `${moduleName} (${platform})`;
  const [className] = getLinkedClassNames(moduleName, platform);
  if (!className) {
    return [`${subject}: not autolinked`];
  }
  const moduleSource = sources.find(({ classNames }) => classNames.includes(className));
  if (!moduleSource) {
    return [`${subject}: no source declares the class ${className}`];
  }
  const callerPaths = [path.join(directory, "index.js"), LOCAL_MODULES[moduleName].caller];
  return compareNames(subject, moduleSource.memberNames, callerPaths.flatMap(findNativeCalls));
}

/** Checks that each local module parses, is autolinked and exports what its JavaScript calls. */
export async function checkNativeModules() {
  const directoryNames = readdirSync("modules").filter((name) => !name.startsWith("."));
  const problems = compareNames("modules/", directoryNames, Object.keys(LOCAL_MODULES));
  for (const [moduleName, { platforms }] of Object.entries(LOCAL_MODULES)) {
    for (const platform of platforms) {
      problems.push(...(await checkModule(moduleName, platform)));
    }
  }
  return problems;
}
