// jest-expo backs expo-file-system with a file system in memory.
import { File, Paths } from "expo-file-system";
import { createAssetStore } from "./assetStore";

const NAME = "photo.jpg";
const BYTES = Uint8Array.of(1, 2, 3);

const assetStore = createAssetStore();

function writePartialFile(temporaryUri) {
  new File(temporaryUri).write(Uint8Array.of(9));
  throw new Error("Write failed");
}

beforeEach(() => assetStore.writeBytes(NAME, BYTES));
afterEach(() => jest.restoreAllMocks());

test("a failed write keeps the previous content", async () => {
  await expect(assetStore.writeWith(NAME, writePartialFile)).rejects.toThrow("Write failed");

  expect(await assetStore.readBytes(NAME)).toEqual(BYTES);
});

test("a failed write leaves no temporary file", async () => {
  await expect(assetStore.writeWith(NAME, writePartialFile)).rejects.toThrow("Write failed");

  expect(Paths.cache.list()).toEqual([]);
});

test("a write that fails without free space rejects with storageFull", async () => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);

  await expect(assetStore.writeWith(NAME, writePartialFile)).rejects.toMatchObject({
    code: "storageFull",
  });
});

test("removeFile accepts a file that is already removed", async () => {
  await assetStore.removeFile(NAME);
  await assetStore.removeFile(NAME);

  expect(await assetStore.hasFile(NAME)).toBe(false);
});
