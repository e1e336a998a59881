import { createFakeCloudStore } from "../../../dev/fakeCloudStore";
import { startFakeDrive } from "../../../test/cloud/fakeDrive";
import { createFakeICloud } from "../../../test/cloud/fakeICloud";
import { createTestAdapters } from "../../../test/createTestAdapters";
import { createTestMagnet, createTestServices } from "../../../test/factories";

const KEY = "v1_magnet-1.json";
const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, index) => index);

function createFakeFixture() {
  const store = createFakeCloudStore();
  return {
    store,
    signOut: () => store.configure({ accountId: null }),
    switchAccount: () => store.configure({ accountId: "second-account" }),
    fillStorage: () => store.configure({ isFull: true }),
  };
}

async function createDriveFixture() {
  const drive = await startFakeDrive();
  return {
    store: drive.createStore(),
    signOut: () => Object.assign(drive, { validToken: null }),
    switchAccount: () => Object.assign(drive, { accountId: "second-account", validToken: "other" }),
    fillStorage: () => Object.assign(drive, { isFull: true }),
    tearDown: drive.stopServer,
  };
}

function createICloudFixture() {
  const iCloud = createFakeICloud();
  return {
    store: iCloud.createStore(),
    signOut: () => Object.assign(iCloud, { identity: null }),
    switchAccount: () => Object.assign(iCloud, { identity: "second-account" }),
    fillStorage: () => Object.assign(iCloud, { uploadErrorCode: "NSCocoaErrorDomain:4354" }),
  };
}

describe.each([
  ["the fake", createFakeFixture],
  ["Google Drive", createDriveFixture],
  ["iCloud", createICloudFixture],
])("CloudStore on %s", (_, createFixture) => {
  let fixture;
  let store;

  beforeEach(async () => {
    fixture = await createFixture();
    store = fixture.store;
  });

  afterEach(() => fixture.tearDown?.());

  test("getAccount and requestAccess return the same id", async () => {
    const accountId = await store.getAccount();

    expect(accountId).toEqual(expect.any(String));
    expect(await store.requestAccess()).toBe(accountId);
  });

  test("another account has another id", async () => {
    const firstAccountId = await store.getAccount();

    fixture.switchAccount();

    expect([null, firstAccountId]).not.toContain(await store.getAccount());
  });

  test.each(["getAccount", "requestAccess"])("%s returns null after signing out", async (name) => {
    await store.getAccount();

    fixture.signOut();

    expect(await store[name]()).toBeNull();
  });

  test.each(["list", "get", "put", "remove"])("%s rejects without an account", async (name) => {
    fixture.signOut();

    await expect(store[name](KEY, EVERY_BYTE)).rejects.toMatchObject({ code: "cloudNoAccount" });
  });

  test.each([
    ["every byte value", EVERY_BYTE],
    ["a view into a larger buffer", EVERY_BYTE.subarray(10, 14)],
    ["an empty file", new Uint8Array(0)],
  ])("get returns what put stored: %s", async (_, bytes) => {
    await store.put(KEY, bytes);

    expect(await store.get(KEY)).toEqual(bytes);
  });

  test("a key that was put twice is listed once, with its size", async () => {
    await store.put(KEY, EVERY_BYTE);
    await store.put(KEY, EVERY_BYTE);

    expect(await store.list()).toEqual([{ key: KEY, size: 256, isUploaded: true }]);
  });

  test("remove deletes only its own key", async () => {
    await store.put(KEY, EVERY_BYTE);
    await store.put(`${KEY}.png`, EVERY_BYTE);

    await store.remove(KEY);

    expect(await store.list()).toMatchObject([{ key: `${KEY}.png` }]);
  });

  test("get rejects for a key that was listed and then removed", async () => {
    await store.put(KEY, EVERY_BYTE);
    await store.list();
    await store.remove(KEY);

    await expect(store.get(KEY)).rejects.toMatchObject({ code: "cloudNotFound" });
  });

  test("remove accepts a missing key", async () => {
    await expect(store.remove(KEY)).resolves.toBeUndefined();
  });

  test("a full account is reported by put or by list, and nothing counts as uploaded", async () => {
    fixture.fillStorage();

    const putErrorCode = await store.put(KEY, EVERY_BYTE).catch((error) => error.code);
    const entries = await store.list();

    expect(putErrorCode ?? entries[0].uploadErrorCode).toBe("cloudStorageFull");
    expect(entries.filter(({ isUploaded }) => isUploaded)).toEqual([]);
  });

  test("a magnet that one phone has synced can be imported on another", async () => {
    const createPhone = () =>
      createTestServices({
        adapters: createTestAdapters({ cloudStore: store }),
        settings: { onboardingCompleted: true },
      });
    const [oldPhone, newPhone] = [await createPhone(), await createPhone()];
    const { id, name, cutoutPath } = await createTestMagnet(oldPhone);
    await oldPhone.sync.requestSync();

    await newPhone.sync.importCollection();

    expect(await newPhone.magnets.getMagnet(id)).toMatchObject({ name });
    expect(await newPhone.adapters.assetStore.hasFile(cutoutPath)).toBe(true);
    expect(await newPhone.sync.requestSync()).toMatchObject({ state: "ready", pendingCount: 0 });
  });
});
