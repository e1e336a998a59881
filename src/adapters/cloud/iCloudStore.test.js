import { createFakeICloud } from "../../../test/cloud/fakeICloud";
import { CLOUD_TIMEOUT_MS } from "./cloudCalls";

const BYTES = Uint8Array.of(1, 2, 3);

let iCloud;
let store;

beforeEach(() => {
  iCloud = createFakeICloud();
  store = iCloud.createStore();
});

afterEach(() => jest.useRealTimers());

test("the account id is the same after a restart", async () => {
  const accountId = await store.getAccount();

  expect(await iCloud.createStore().getAccount()).toBe(accountId);
});

test("list retries an empty first listing", async () => {
  await store.put("a.json", BYTES);
  jest.spyOn(iCloud.nativeModule, "listFiles").mockResolvedValueOnce([]).mockResolvedValueOnce([]);

  expect(await store.list()).toHaveLength(1);
});

test("list omits the copy that iCloud keeps when two devices write one key", async () => {
  await store.put("a.json", BYTES);
  iCloud.files.set("a 2.json", iCloud.files.get("a.json"));

  expect(await store.list()).toMatchObject([{ key: "a.json" }]);
});

test("a file that waits for the iCloud server is listed as not uploaded", async () => {
  iCloud.uploadErrorCode = "NSCocoaErrorDomain:4355";

  await store.put("a.json", BYTES);

  expect(await store.list()).toEqual([{ key: "a.json", size: 3, isUploaded: false }]);
});

test("a write on a full phone is not reported as a full cloud", async () => {
  iCloud.writeErrorCode = "NSCocoaErrorDomain:640";

  await expect(store.put("a.json", BYTES)).rejects.toMatchObject({ code: "storageFull" });
});

test("a download that never finishes times out", async () => {
  jest.useFakeTimers();
  jest.spyOn(iCloud.nativeModule, "readFile").mockReturnValue(new Promise(() => {}));

  const errorCode = store.get("a.json").catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(CLOUD_TIMEOUT_MS);

  expect(await errorCode).toBe("cloudTimeout");
});

test("the download of a large file may outlast the timeout of other calls", async () => {
  await store.put("large.png", new Uint8Array(2_000_000));
  await store.list();
  jest.useFakeTimers();
  const slowRead = new Promise((resolve) => setTimeout(resolve, 2 * CLOUD_TIMEOUT_MS, BYTES));
  jest.spyOn(iCloud.nativeModule, "readFile").mockReturnValue(slowRead);

  const download = store.get("large.png");
  await jest.advanceTimersByTimeAsync(2 * CLOUD_TIMEOUT_MS);

  expect(await download).toBe(BYTES);
});
