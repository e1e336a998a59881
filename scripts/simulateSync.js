// Usage: npm run simulate:sync [-- HISTORY_COUNT [FIRST_SEED]]
import add from "lodash/add";
import mergeWith from "lodash/mergeWith";
import { simulateHistory } from "../test/sync/simulation/simulateHistory";

const DEFAULT_HISTORY_COUNT = 2000;
const HISTORIES_PER_LOG_LINE = 100;

async function main() {
  const [historyCount = DEFAULT_HISTORY_COUNT, firstSeed = 1] = process.argv.slice(2).map(Number);
  if (!Number.isInteger(historyCount) || historyCount < 1 || !Number.isInteger(firstSeed)) {
    throw new RangeError(
      "historyCount must be a positive integer and firstSeed an integer, " +
        `received ${historyCount} and ${firstSeed}`,
    );
  }
  const totals = { historyCount, failureCount: 0 };
  for (let index = 0; index < historyCount; index += 1) {
    const seed = firstSeed + index;
    try {
      mergeWith(totals, await simulateHistory(seed), add);
    } catch (error) {
      totals.failureCount += 1;
      console.error(`Seed ${seed}: ${error.message}`);
    }
    if ((index + 1) % HISTORIES_PER_LOG_LINE === 0) {
      console.log(`${index + 1} of ${historyCount} histories`);
    }
  }
  console.table(totals);
  process.exitCode = totals.failureCount > 0 ? 1 : 0;
}

main();
