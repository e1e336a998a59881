import { Directory, File, Paths } from "expo-file-system";
import { deleteAsync, readDirectoryAsync } from "expo-file-system/legacy";
import { v4 as createUuid } from "uuid";
import { AppError } from "@/domain/AppError";

// Native writers report a full disk in different and localized words, so free space decides.
const FULL_DISK_THRESHOLD_BYTES = 20 * 1024 * 1024;

// `file.delete()` would block the JavaScript thread while thousands of magnets are deleted.
function deleteIfPresent(uri) {
  return deleteAsync(uri, { idempotent: true });
}

/** Image files by name. Records hold no absolute path, because iOS moves the container on update. */
export function createAssetStore() {
  const directory = new Directory(Paths.document, "assets/");
  const directoryUri = directory.uri;
  const getUri = (name) => `${directoryUri}${name}`;
  const getFile = (name) => new File(directory, name);

  /** Lets `writeFile(temporaryUri)` write a temporary file, so that no reader sees a partial one. */
  async function writeWith(name, writeFile) {
    const temporaryFile = new File(Paths.cache, `${createUuid()}.${name}`);
    try {
      directory.create({ idempotent: true });
      await writeFile(temporaryFile.uri);
      await temporaryFile.move(getFile(name), { overwrite: true });
    } catch (error) {
      const availableBytes = Paths.availableDiskSpace;
      await deleteIfPresent(temporaryFile.uri);
      if (availableBytes < FULL_DISK_THRESHOLD_BYTES) {
        const message = `Cannot write ${name} with ${availableBytes} bytes available`;
        throw new AppError("storageFull", message, { cause: error });
      }
      throw error;
    }
  }

  return {
    getUri,
    // `directory.list()` would block the JavaScript thread to create a native object for each file.
    listNames: async () => (directory.exists ? readDirectoryAsync(directoryUri) : []),
    hasFile: async (name) => getFile(name).exists,
    readBytes: (name) => getFile(name).bytes(),
    readBase64: (name) => getFile(name).base64(),
    writeBytes: (name, bytes) => writeWith(name, (uri) => new File(uri).write(bytes)),
    writeWith,
    removeFile: (name) => deleteIfPresent(getUri(name)),
  };
}
