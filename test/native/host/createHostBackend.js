import { createNativeOpenCvBackend } from "@/adapters/nativeOpenCvBackend";

/** The phone's backend inside the native runner, with the assets in `directory`. */
export function createHostBackend(directory) {
  const getUri = (name) =>
    `file://${`${directory}/${name}`.split("/").map(encodeURIComponent).join("/")}`;

  return createNativeOpenCvBackend(globalThis.__loadOpenCV(), {
    readBase64: async (name) => globalThis.host.readBase64(`${directory}/${name}`),
    writeWith: (name, writeFile) => writeFile(getUri(name)),
  });
}
