// For each photo NAME.jpg, .png or .webp, writes NAME.json and one NAME-INDEX.png per magnet.
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { loadNativeExporter, loadOpenCvJsExporter } from "./exporters";
import { preparePhoto } from "./preparePhoto";

const USAGE = "Usage: npm run cutouts -- INPUT_DIRECTORY OUTPUT_DIRECTORY [--native]";
const PHOTO_NAME_PATTERN = /\.(jpe?g|png|webp)$/i;

function readArguments() {
  const options = { native: { type: "boolean" } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const [inputDirectory, outputDirectory] = positionals.map((directory) => path.resolve(directory));
  if (inputDirectory === outputDirectory) {
    throw new Error(`OUTPUT_DIRECTORY must differ from INPUT_DIRECTORY, ${inputDirectory}`);
  }
  return { inputDirectory, outputDirectory, isNative: values.native };
}

async function listPhotoNames(directory) {
  const fileNames = (await readdir(directory)).filter((name) => PHOTO_NAME_PATTERN.test(name));
  if (fileNames.length === 0) {
    throw new Error(`${directory} holds no .jpg, .png or .webp file`);
  }
  return fileNames.sort();
}

/** Drops the extension, unless two photos differ only in theirs. */
function getBaseName(fileName, fileNames) {
  const { name } = path.parse(fileName);
  return fileNames.filter((other) => path.parse(other).name === name).length > 1 ? fileName : name;
}

async function processFile(filePath, baseName, outputDirectory, exportPhoto) {
  const startTime = performance.now();
  const { jpeg, ...details } = await preparePhoto(filePath);
  const photo = { name: `${baseName}.prepared.jpg`, ...details };
  const photoPath = path.join(outputDirectory, photo.name);
  await writeFile(photoPath, jpeg);
  const preparationMs = performance.now() - startTime;
  try {
    const result = await exportPhoto(photo, baseName);
    result.elapsedMs = Math.round(preparationMs + result.elapsedMs);
    await writeFile(path.join(outputDirectory, `${baseName}.json`), JSON.stringify(result));
    return result;
  } finally {
    await rm(photoPath);
  }
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

async function main() {
  const { inputDirectory, outputDirectory, isNative } = readArguments();
  const fileNames = await listPhotoNames(inputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  const exportPhoto = await (isNative ? loadNativeExporter : loadOpenCvJsExporter)(outputDirectory);

  for (const fileName of fileNames) {
    const filePath = path.join(inputDirectory, fileName);
    const baseName = getBaseName(fileName, fileNames);
    try {
      const result = await processFile(filePath, baseName, outputDirectory, exportPhoto);
      const note = result.isTruncated ? " (the limit; smaller magnets were left out)" : "";
      console.log(`${fileName}: ${result.candidates.length} found${note}, ${result.elapsedMs} ms`);
    } catch (error) {
      reportFailure(`${fileName}: ${error.message}`);
    }
  }
}

main().catch((error) => reportFailure(error.message));
