import zip from "lodash/zip";
import { createMatrix } from "./matrixOperations";

/** Maps each channel of a "uint8" `source` through its own table of 256 values, to "float32". */
export function applyLookupTables(context, source, tables) {
  const shape = { width: 256, height: 1, channelCount: tables.length, depth: "float32" };
  const table = createMatrix(context, shape, zip(...tables).flat());
  return context.computeMatrix("LUT", [source, table], [], { depth: "float32" });
}

/** Maps a "uint8" `source` through `levels`, a Uint8Array of 256 values. */
export function mapLevels(context, source, levels) {
  const table = createMatrix(context, { width: 256, height: 1, depth: "uint8" }, levels);
  return context.computeMatrix("LUT", [source, table]);
}
