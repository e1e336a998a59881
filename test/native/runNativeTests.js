// Runs every OpenCV operation and the whole pipeline through the phone's backend and the real C++
// of react-native-fast-opencv.
import assert from "node:assert/strict";
import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { loadNativeScript } from "./loadNativeScript";
import { createPipelineTests } from "./pipelineTests";

// The space checks that file URIs are decoded before they reach the binding.
const DIRECTORY = path.resolve("output", "native", "test assets");

async function createOperationTests() {
  const runEntry = await loadNativeScript("test/native/operationsEntry.js");
  return Object.entries(runEntry({ directory: DIRECTORY })).map(([name, { actual, expected }]) => [
    `cv.${name} returns the expected values`,
    () => assert.deepEqual(actual, expected),
  ]);
}

async function main() {
  await rm(DIRECTORY, { recursive: true, force: true });
  await mkdir(DIRECTORY, { recursive: true });
  const tests = [
    ...(await createOperationTests()),
    ...Object.entries(await createPipelineTests(DIRECTORY)),
  ];

  let failedCount = 0;
  for (const [title, runTest] of tests) {
    try {
      await runTest();
      console.log(`✓ ${title}`);
    } catch (error) {
      failedCount += 1;
      console.error(`✕ ${title}\n${error.stack}`);
    }
  }
  console.log(`${tests.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

main().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
