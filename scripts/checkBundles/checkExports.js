import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import sumBy from "lodash/sumBy";
import uniq from "lodash/uniq";
import { runExpoTool } from "./runExpoTool";

const OUTPUT_DIRECTORY = "output/export";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\.jsx?$/;

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function getTotalMegabytes(relativePaths) {
  const byteCount = sumBy(
    relativePaths,
    (file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size,
  );
  return Number((byteCount / 1e6).toFixed(2));
}

function checkSources(platform, sources) {
  // Guards against a change of path format, which would make the pattern match nothing.
  if (!sources.includes("/src/App.jsx")) {
    return [`The ${platform} source map does not list /src/App.jsx`];
  }
  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}

/** Exports both production bundles, prints their sizes and looks for development code in them. */
export function checkExports() {
  runExpoTool("cli", ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY]);
  const { fileMetadata } = readExportedJson("metadata.json");
  const sizes = {};
  const problems = [];
  for (const platform of ["ios", "android"]) {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = readExportedJson(`${bundle}.map`);
    sizes[platform] = {
      modules: sources.length,
      "bytecode (MB)": getTotalMegabytes([bundle]),
      "assets (MB)": getTotalMegabytes(uniq(assets.map((asset) => asset.path))),
    };
    problems.push(...checkSources(platform, sources));
  }
  console.table(sizes);
  return problems;
}
