import { createErrorResponse } from "../../../test/cloud/driveRoutes";
import { startFakeDrive } from "../../../test/cloud/fakeDrive";

const BYTES = Uint8Array.of(1, 2, 3);

let drive;
let store;

beforeEach(async () => {
  drive = await startFakeDrive();
  store = drive.createStore();
});

afterEach(() => drive.stopServer());

describe("listing", () => {
  test("list follows every page", async () => {
    const keys = Array.from({ length: 250 }, (_, index) => `record-${index}.json`);
    keys.forEach((key) => drive.addFile(key, BYTES));

    expect((await store.list()).map(({ key }) => key)).toEqual(keys);
  });

  test("list continues after an empty page", async () => {
    drive.addFile("a.json", BYTES);
    drive.hasEmptyFirstPage = true;

    expect(await store.list()).toHaveLength(1);
  });

  test("list rejects if a later page fails, so no partial listing is returned", async () => {
    const firstPage = { files: [{ id: "1", name: "a.json", size: "3" }], nextPageToken: "1" };
    drive.scriptedResponses = [
      { status: 200, body: JSON.stringify(firstPage) },
      createErrorResponse(400, "invalid"),
    ];

    await expect(store.list()).rejects.toMatchObject({ code: "cloudRefused" });
  });

  test("list rejects a successful response that is not JSON", async () => {
    drive.scriptedResponses = [{ status: 200, body: "<html>" }];

    await expect(store.list()).rejects.toMatchObject({ code: "cloudRefused" });
  });
});

describe("duplicate names", () => {
  beforeEach(() => {
    drive.addFile("a.json", BYTES);
    drive.addFile("a.json", BYTES);
  });

  test("list reports the key once", async () => {
    expect(await store.list()).toEqual([{ key: "a.json", size: 3, isUploaded: true }]);
  });

  test("remove deletes every copy", async () => {
    await store.remove("a.json");

    expect(drive.files).toEqual([]);
  });
});

describe("a listed file", () => {
  beforeEach(async () => {
    drive.addFile("a.json", BYTES);
    await store.list();
    drive.requestCount = 0;
  });

  test("get needs one request", async () => {
    await store.get("a.json");

    expect(drive.requestCount).toBe(1);
  });

  test("get finds it after another device has uploaded it again under a new id", async () => {
    drive.files = [];
    drive.addFile("a.json", BYTES);

    expect(await store.get("a.json")).toEqual(BYTES);
  });

  test("put creates no second copy", async () => {
    await store.put("a.json", BYTES);

    expect(drive.files).toHaveLength(1);
  });

  test("put uploads it again after the user has deleted the application data", async () => {
    drive.files = [];

    await store.put("a.json", BYTES);

    expect(drive.files).toHaveLength(1);
  });
});

describe("uploads", () => {
  test("put stores a file above the multipart size limit", async () => {
    const bytes = new Uint8Array(6_000_000).fill(7);

    await store.put("large.png", bytes);

    expect(drive.files[0].bytes.equals(bytes)).toBe(true);
  });

  test("concurrent writes start one interval apart", async () => {
    const pacedStore = drive.createStore({ writeIntervalMs: 50 });
    const startTime = performance.now();

    await Promise.all(["a", "b", "c", "d"].map((key) => pacedStore.put(key, BYTES)));

    expect(performance.now() - startTime).toBeGreaterThan(3 * 50);
  });
});

describe("authorization", () => {
  test("an expired token is replaced", async () => {
    await store.list();
    drive.validToken = "renewed-token";

    await Promise.all([store.put("a.json", BYTES), store.put("b.json", BYTES)]);

    expect(drive.files).toHaveLength(2);
  });

  test("getAccount does not prompt for consent", async () => {
    drive.validToken = null;

    await store.getAccount();

    expect(drive.promptCount).toBe(0);
  });

  test("requestAccess prompts again after the user has revoked consent", async () => {
    await store.list();
    Object.assign(drive, { validToken: null, acceptsPrompt: true });

    expect(await store.requestAccess()).toBe(drive.accountId);
  });

  test("a phone without Play services has no account", async () => {
    drive.authorizationErrorCode = "API_NOT_CONNECTED";

    expect(await store.requestAccess()).toBeNull();
  });

  test("a network error in Play services is not mistaken for a missing account", async () => {
    drive.authorizationErrorCode = "NETWORK_ERROR";

    await expect(store.getAccount()).rejects.toMatchObject({ code: "cloudTimeout" });
  });
});

describe("failures", () => {
  test.each([
    ["a 429", createErrorResponse(429, "rateLimitExceeded")],
    ["a rate-limit 403", createErrorResponse(403, "userRateLimitExceeded")],
    ["a 502 with an HTML body", { status: 502, body: "<html>" }],
  ])("a request is retried after %s", async (_, response) => {
    drive.scriptedResponses = [response, response];

    await store.put("a.json", BYTES);

    expect(drive.files).toHaveLength(1);
  });

  test("a persistent rate limit is a refusal after five attempts", async () => {
    drive.scriptedResponses = Array(10).fill(createErrorResponse(429, "rateLimitExceeded"));

    await expect(store.list()).rejects.toMatchObject({ code: "cloudRefused" });
    expect(drive.requestCount).toBe(5);
  });

  test("an upload over the storage quota is not retried", async () => {
    drive.isFull = true;

    await expect(store.put("a.json", BYTES)).rejects.toMatchObject({ code: "cloudStorageFull" });
    expect(drive.requestCount).toBe(1);
  });

  test("a request without a response times out", async () => {
    drive.scriptedResponses = [null];

    const listing = drive.createStore({ timeoutMs: 20 }).list();

    await expect(listing).rejects.toMatchObject({ code: "cloudTimeout" });
  });

  test("a refused connection is reported as a timeout", async () => {
    drive.stopServer();

    await expect(store.list()).rejects.toMatchObject({ code: "cloudTimeout" });
  });
});
