import { AppError } from "@/domain/AppError";
import { assertValidKey, ignoreErrorCode } from "./cloudCalls";
import { createDriveClient } from "./driveClient";
import { createDriveTokens } from "./driveTokens";
import { uploadFile } from "./driveUpload";

const FILES_PATH = "/drive/v3/files";
const LIST_QUERY = {
  spaces: "appDataFolder",
  pageSize: "1000",
  fields: "nextPageToken,files(id,name,size)",
};

/** A CloudStore in Google Drive's application data folder, which only this app can read. */
export function createDriveStore(authorizationModule, clientOptions) {
  const tokens = createDriveTokens(authorizationModule);
  const client = createDriveClient(tokens, clientOptions);
  // Drive addresses files by id, and a retried upload can leave several files with one name.
  let listedFilesByKey = new Map();

  async function fetchAccountId() {
    const url = client.buildUrl("/drive/v3/about", { fields: "user(permissionId)" });
    return (await client.fetchJson(url)).user.permissionId;
  }

  function getAccount() {
    return ignoreErrorCode("cloudNoAccount", fetchAccountId());
  }

  async function fetchFiles(query) {
    const url = client.buildUrl(FILES_PATH, { ...LIST_QUERY, ...query });
    const { files, nextPageToken } = await client.fetchJson(url);
    return nextPageToken
      ? files.concat(await fetchFiles({ ...query, pageToken: nextPageToken }))
      : files;
  }

  function findFiles(key) {
    return fetchFiles({ q: `name = '${key}'` });
  }

  /** Returns null if `files` is empty or its first file no longer exists. */
  async function downloadFirstFile([file] = []) {
    if (!file) {
      return null;
    }
    const url = client.buildUrl(`${FILES_PATH}/${file.id}`, { alt: "media" });
    const download = client.sendRequest({ url, byteCount: Number(file.size) });
    return (await ignoreErrorCode("cloudNotFound", download))?.bytes ?? null;
  }

  return {
    getAccount,

    async requestAccess() {
      // getAccount() evicts a revoked token, which would otherwise suppress the consent prompt.
      const accountId = await getAccount();
      return (
        accountId ?? ignoreErrorCode("cloudNoAccount", tokens.requestConsent().then(fetchAccountId))
      );
    },

    async list() {
      const files = await fetchFiles();
      listedFilesByKey = new Map();
      for (const file of files) {
        listedFilesByKey.set(file.name, [...(listedFilesByKey.get(file.name) ?? []), file]);
      }
      return [...listedFilesByKey].map(([key, [{ size }]]) => ({
        key,
        size: Number(size),
        isUploaded: true,
      }));
    },

    async get(key) {
      assertValidKey(key);
      const bytes =
        (await downloadFirstFile(listedFilesByKey.get(key))) ??
        (await downloadFirstFile(await findFiles(key)));
      if (!bytes) {
        throw new AppError("cloudNotFound", `No Drive file has the name ${key}`);
      }
      return bytes;
    },

    async put(key, bytes) {
      assertValidKey(key);
      const isStored = listedFilesByKey.has(key) && (await findFiles(key)).length > 0;
      if (!isStored) {
        listedFilesByKey.delete(key);
        await uploadFile(client, key, bytes);
      }
    },

    async remove(key) {
      assertValidKey(key);
      for (const { id } of await findFiles(key)) {
        const url = client.buildUrl(`${FILES_PATH}/${id}`);
        await ignoreErrorCode("cloudNotFound", client.sendRequest({ url, method: "DELETE" }));
      }
    },
  };
}
