import { createOpenCv } from "@/vision/opencv/createOpenCv";
import { getOperationResults } from "../vision/operationCases";
import { createHostBackend } from "./host/createHostBackend";

export async function main({ directory }) {
  return getOperationResults(createOpenCv(createHostBackend(directory)));
}
