import { DAY_MS, getEndOfDate, HOUR_MS, parseLocalDateTime } from './time.js';

/**
 * When a flash sale or voucher runs. `endAt` and `repeatUntil` are exclusive.
 * @typedef {object} Schedule
 * @property {number} startAt
 * @property {number} endAt
 * @property {boolean} [repeatDaily] The window recurs every 24 hours.
 * @property {number | null} [repeatUntil] No window starts at or after this time.
 */

/** How long before its start a day of a repeat is created, and a sale shows as coming up. */
export const DEAL_LEAD_TIME_MS = 12 * HOUR_MS;
export const MAX_UNFINISHED_DEALS = 31;

export function getDealStatus({ startAt, endAt }, now) {
  if (now >= endAt) return 'ended';
  return now < startAt ? 'scheduled' : 'live';
}

/** Returns the first window of `schedule` that ends after `time`, or null. */
export function findNextWindow({ startAt, endAt, repeatDaily, repeatUntil }, time) {
  const dayCount = repeatDaily ? Math.max(0, Math.floor((time - endAt) / DAY_MS) + 1) : 0;
  const window = { startAt: startAt + dayCount * DAY_MS, endAt: endAt + dayCount * DAY_MS };
  const isPastLastDay = repeatDaily && window.startAt >= (repeatUntil ?? Infinity);
  return window.endAt > time && !isPastLastDay ? window : null;
}

// Both schedules have a period of one day, so the first window of the later one decides.
export function hasScheduleOverlap(first, second) {
  const [earlier, later] = first.startAt <= second.startAt ? [first, second] : [second, first];
  const window = findNextWindow(earlier, later.startAt);
  return window !== null && window.startAt < later.endAt;
}

export function findScheduleProblem(schedule, now) {
  const { startAt, endAt, repeatDaily } = schedule;
  if (endAt <= startAt) return { reason: 'dealEndsBeforeStart', field: 'endAt' };
  if (repeatDaily && endAt - startAt > DAY_MS) return { reason: 'repeatTooLong', field: 'endAt' };
  if (findNextWindow(schedule, now)) return null;
  return repeatDaily
    ? { reason: 'repeatHasNoDays', field: 'repeatUntil' }
    : { reason: 'dealAlreadyEnded', field: 'endAt' };
}

/** Returns the number of unfinished windows of a valid `schedule`, or null if it has no end. */
export function countWindows(schedule, now) {
  if (!schedule.repeatDaily) return 1;
  if (schedule.repeatUntil === null) return null;
  return Math.ceil((schedule.repeatUntil - findNextWindow(schedule, now).startAt) / DAY_MS);
}

/**
 * Builds a Schedule from East Africa Time dates ('YYYY-MM-DD') and times ('HH:mm').
 * `endDate` is included. Null times mean whole days; a repeat with a null `endDate` has no end.
 */
export function buildSchedule({ startDate, endDate, startTime, endTime, repeatDaily }) {
  const startAt = parseLocalDateTime(startDate, startTime ?? '00:00');
  const getEndAt = (date) =>
    endTime && endTime !== '00:00' ? parseLocalDateTime(date, endTime) : getEndOfDate(date);
  if (!repeatDaily) return { startAt, endAt: getEndAt(endDate), repeatDaily, repeatUntil: null };

  const sameDayEndAt = getEndAt(startDate);
  return {
    startAt,
    endAt: sameDayEndAt > startAt ? sameDayEndAt : sameDayEndAt + DAY_MS,
    repeatDaily,
    repeatUntil: endDate ? getEndOfDate(endDate) : null,
  };
}
