export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

// East Africa Time is UTC+3 with no daylight saving time.
const LOCAL_OFFSET_MS = 3 * HOUR_MS;

function formatLocalIso(timestamp) {
  return new Date(timestamp + LOCAL_OFFSET_MS).toISOString();
}

/** Returns the East Africa Time date of `timestamp` as 'YYYY-MM-DD'. */
export function getLocalDate(timestamp) {
  return formatLocalIso(timestamp).slice(0, 10);
}

/** Returns the East Africa Time clock time of `timestamp` as 'HH:mm'. */
export function getLocalTime(timestamp) {
  return formatLocalIso(timestamp).slice(11, 16);
}

/** Converts an East Africa Time `date` ('YYYY-MM-DD') and `time` ('HH:mm') to a timestamp. */
export function parseLocalDateTime(date, time = '00:00') {
  return Date.parse(`${date}T${time}:00.000Z`) - LOCAL_OFFSET_MS;
}

export function getStartOfDay(timestamp) {
  return parseLocalDateTime(getLocalDate(timestamp));
}

/** Returns the exclusive end of `date`, so "until 31 March" includes that whole day. */
export function getEndOfDate(date) {
  return parseLocalDateTime(date) + DAY_MS;
}

/** Returns the minutes from `now` to `timestamp`, rounded up. */
export function getMinutesUntil(timestamp, now) {
  return Math.ceil((timestamp - now) / MINUTE_MS);
}
