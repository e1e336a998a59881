// A calendar date is a "YYYY-MM-DD" string with no time zone.

/** Returns the calendar date of `date` in the device's time zone. */
export function toCalendarDate(date) {
  const year = String(date.getFullYear()).padStart(4, "0");
  const month = String(date.getMonth() + 1).padStart(2, "0");
  const day = String(date.getDate()).padStart(2, "0");
  return `${year}-${month}-${day}`;
}

/** Returns local noon of `calendarDate`. Midnight does not exist on some daylight saving days. */
export function toLocalDate(calendarDate) {
  const [year, month, day] = calendarDate.split("-").map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Returns the "YYYY-MM" of `calendarDate`, or "" when it is null. */
export function getMonthKey(calendarDate) {
  return calendarDate?.slice(0, "YYYY-MM".length) ?? "";
}

export function isFutureDate(calendarDate, nowMs) {
  return calendarDate > toCalendarDate(new Date(nowMs));
}

/** Returns a timestamp after `previousUpdatedAt`, even when the device's clock is behind it. */
export function getNextUpdatedAt(previousUpdatedAt, nowMs) {
  const earliestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
