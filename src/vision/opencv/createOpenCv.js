import mapValues from "lodash/mapValues";
import * as alphaOperations from "./alphaOperations";
import * as arithmeticOperations from "./arithmeticOperations";
import { createContext } from "./createContext";
import { createScopeStack } from "./createScopeStack";
import * as fileOperations from "./fileOperations";
import * as filterOperations from "./filterOperations";
import * as floodOperations from "./floodOperations";
import * as lookupOperations from "./lookupOperations";
import * as matrixOperations from "./matrixOperations";
import * as shapeOperations from "./shapeOperations";
import * as warpOperations from "./warpOperations";

const OPERATIONS = {
  ...alphaOperations,
  ...arithmeticOperations,
  ...fileOperations,
  ...filterOperations,
  ...floodOperations,
  ...lookupOperations,
  ...matrixOperations,
  ...shapeOperations,
  ...warpOperations,
};

/**
 * Returns `cv`: every operation bound to `backend`, plus the functions of createScopeStack.
 *
 * A matrix is `{ handle, width, height, channelCount, depth }`, where `depth` is "uint8", "int32"
 * or "float32". Colour is RGB. Operations return new matrices and never modify their arguments.
 *
 * The phone binding ignores most optional OpenCV arguments (masks, output depths, border modes),
 * so an operation passes only those that both backends apply.
 */
export function createOpenCv(backend) {
  const { trackHandle, ...scopeFunctions } = createScopeStack(backend.releaseHandles);
  const context = createContext(backend, trackHandle);
  return {
    ...mapValues(OPERATIONS, (operation) => operation.bind(null, context)),
    ...scopeFunctions,
  };
}
