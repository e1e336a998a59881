import times from "lodash/times";
import { getTranslator } from "../translator";
import { describeReport, describeStatus } from "./statusText";

const translator = getTranslator("en");
const EARLIER_SYNC_AT = new Date(2025, 2, 4, 9, 38).toISOString();
const EMPTY_REPORT = { incompleteRecordNames: [], missingRecordCount: 0, skippedFileCount: 0 };

test.each([
  [{ lastSyncAt: null }, "Nothing synced yet"],
  [{ lastSyncAt: EARLIER_SYNC_AT }, "Last synced Mar 4, 2025"],
  [{ lastSyncAt: EARLIER_SYNC_AT, pendingCount: 2 }, "Last synced Mar 4, 2025, 2 pending"],
  [{ isRunning: true, pendingCount: 1 }, "Syncing, 1 pending"],
  [{ state: "accountChanged", pendingCount: 1 }, "Paused until you choose below."],
])("describeStatus of %j is “%s”", (status, expectedText) => {
  expect(describeStatus(translator, { state: "ready", pendingCount: 0, ...status })).toBe(
    expectedText,
  );
});

test("describeStatus gives the time of a sync made today", () => {
  const lastSyncAt = new Date(new Date().setHours(9, 38)).toISOString();

  expect(describeStatus(translator, { state: "ready", lastSyncAt })).toMatch(
    /^Last synced 9:38\sAM$/,
  );
});

test("describeReport has no rows for a complete pull", () => {
  expect(describeReport(translator, EMPTY_REPORT)).toEqual([]);
});

test("describeReport shortens a long list of names", () => {
  const report = { ...EMPTY_REPORT, incompleteRecordNames: times(10, String) };

  expect(describeReport(translator, report)[0].subtitle).toBe("0, 1, 2, 3, 4, 5, 6, 7 and 2 more");
});
