import { checkAppConfig } from "./checkAppConfig";
import { checkExports } from "./checkExports";
import { checkNativeModules } from "./checkNativeModules";

// Each check returns a list of problems.
const CHECKS = {
  "Native modules": checkNativeModules,
  "Permissions and entitlements": checkAppConfig,
  "Phone bundles": checkExports,
};

async function main() {
  for (const [title, runCheck] of Object.entries(CHECKS)) {
    const problems = await runCheck();
    console.log(`${title}: ${problems.length === 0 ? "passed" : "failed"}`);
    for (const problem of problems) {
      console.error(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}

main();
