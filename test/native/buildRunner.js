import { execFile, execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import pMap from "p-map";

const BINDING_DIRECTORY = "node_modules/react-native-fast-opencv/cpp";
const REACT_COMMON_DIRECTORY = "node_modules/react-native/ReactCommon";
const HOST_DIRECTORY = "test/native/host";

const REQUIRED_PACKAGES =
  "g++ pkg-config libjavascriptcoregtk-4.1-dev " +
  "libopencv-core-dev libopencv-imgproc-dev libopencv-imgcodecs-dev";

const COMPILER_FLAGS = [
  "-std=c++20",
  "-O1",
  "-DNDEBUG",
  "-w",
  "-includeprefix.h",
  `-I${HOST_DIRECTORY}/include`,
  `-I${BINDING_DIRECTORY}`,
  ...["jsi", "jsc", "callinvoker"].map((name) => `-I${REACT_COMMON_DIRECTORY}/${name}`),
  "-I/usr/include/opencv4",
];
const OPENCV_LIBRARIES = ["-lopencv_core", "-lopencv_imgproc", "-lopencv_imgcodecs"];

const runCompiler = (compilerArguments) => promisify(execFile)("g++", compilerArguments);

function getJavaScriptCoreFlags(option) {
  const flags = execFileSync("pkg-config", [option, "javascriptcoregtk-4.1"], { encoding: "utf8" });
  return flags.trim().split(/\s+/);
}

function listSourcePaths() {
  const bindingSources = readdirSync(BINDING_DIRECTORY).filter((name) => name.endsWith(".cpp"));
  return [
    ...[...bindingSources, "jsi/TypedArray.cpp"].map((name) => `${BINDING_DIRECTORY}/${name}`),
    `${REACT_COMMON_DIRECTORY}/jsi/jsi/jsi.cpp`,
    `${REACT_COMMON_DIRECTORY}/jsc/JSCRuntime.cpp`,
    `${HOST_DIRECTORY}/main.cpp`,
  ];
}

async function compileRunner(sourcePaths, runnerPath) {
  const flags = [...COMPILER_FLAGS, ...getJavaScriptCoreFlags("--cflags")];
  async function compileObject(sourcePath) {
    const objectPath = path.join(path.dirname(runnerPath), `${path.basename(sourcePath)}.o`);
    await runCompiler([...flags, "-c", sourcePath, "-o", objectPath]);
    return objectPath;
  }
  const objectPaths = await pMap(sourcePaths, compileObject, {
    concurrency: availableParallelism(),
  });
  const libraries = [...OPENCV_LIBRARIES, ...getJavaScriptCoreFlags("--libs")];
  await runCompiler([...objectPaths, ...libraries, "-o", runnerPath]);
}

/**
 * Compiles the phone binding's unmodified C++ with host/main.cpp, unless these sources have been
 * compiled before. Resolves to the path of the executable.
 */
export async function buildRunner() {
  const sourcePaths = listSourcePaths();
  const hash = createHash("sha256").update(COMPILER_FLAGS.join(" "));
  sourcePaths.forEach((sourcePath) => hash.update(readFileSync(sourcePath)));
  const runnerPath = path.join("output", "native", hash.digest("hex").slice(0, 12), "runner");

  if (!existsSync(runnerPath)) {
    console.log("Compiling the native runner…");
    mkdirSync(path.dirname(runnerPath), { recursive: true });
    await compileRunner(sourcePaths, runnerPath).catch((error) => {
      throw new Error(`${error.message}\nThe runner needs Debian's ${REQUIRED_PACKAGES}`);
    });
  }
  return runnerPath;
}
