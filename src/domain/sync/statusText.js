import { toCalendarDate } from "../dates";

const MAX_LISTED_NAME_COUNT = 8;

const INACTIVE_STATUS_KEYS = {
  off: "off",
  noAccount: "noAccount",
  mergeRequired: "paused",
  accountChanged: "paused",
};

function formatSyncTime({ formatTime, formatShortDate }, lastSyncAt) {
  const syncDate = toCalendarDate(new Date(lastSyncAt));
  const isToday = syncDate === toCalendarDate(new Date());
  return isToday ? formatTime(new Date(lastSyncAt)) : formatShortDate(syncDate);
}

function describeProgress(translator, { isRunning, pendingCount, lastSyncAt }) {
  const idleKey = lastSyncAt ? "lastSynced" : "neverSynced";
  const key = `sync.status.${isRunning ? "syncing" : idleKey}`;
  const time = lastSyncAt && formatSyncTime(translator, lastSyncAt);
  return pendingCount > 0
    ? translator.t(`${key}WithPending`, { time, count: pendingCount })
    : translator.t(key, { time });
}

/** Returns the text under the sync switch. `status` is the service's, plus `lastSyncAt`. */
export function describeStatus(translator, status) {
  if (status.state in INACTIVE_STATUS_KEYS) {
    return translator.t(`sync.status.${INACTIVE_STATUS_KEYS[status.state]}`);
  }
  return describeProgress(translator, status);
}

function formatNames(t, allNames) {
  const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(t("sync.report.nameSeparator"));
  const count = allNames.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t("sync.report.moreNames", { names, count }) : names;
}

/** Returns `{ kind, title, subtitle }` for each kind of content that a pull's `report` lacks. */
export function describeReport({ t }, report) {
  const { incompleteRecordNames, missingRecordCount, skippedFileCount, hasNewerFormat } = report;
  const skippedHint = t(`sync.report.${hasNewerFormat ? "newerFormatHint" : "unreadableHint"}`);
  return [
    ["missingImages", incompleteRecordNames.length, formatNames(t, incompleteRecordNames)],
    ["missingRecords", missingRecordCount, t("sync.report.missingRecordsHint")],
    ["skippedFiles", skippedFileCount, skippedHint],
  ]
    .filter(([, count]) => count > 0)
    .map(([kind, count, subtitle]) => ({
      kind,
      title: t(`sync.report.${kind}`, { count }),
      subtitle,
    }));
}
