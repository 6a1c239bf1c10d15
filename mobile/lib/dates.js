// Dates are shown in East Africa Time on a 24-hour clock, whatever the phone's time zone.
import {
  DAY_MS,
  DAYS_PER_WEEK,
  getLocalDate,
  getLocalTime,
  getStartOfDay,
} from '@fyeka/domain/time';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

import { getServerTime } from './clock';

/** A Date whose UTC fields hold the East Africa Time calendar date of `timestamp`. */
function getCalendarDate(timestamp) {
  return new Date(getLocalDate(timestamp));
}

export function isToday(timestamp) {
  return getLocalDate(timestamp) === getLocalDate(getServerTime());
}

/** "31 Mar 2027" */
export function formatDate(timestamp) {
  return `${formatDayAndMonth(timestamp)} ${getCalendarDate(timestamp).getUTCFullYear()}`;
}

/** "31 Mar" */
export function formatDayAndMonth(timestamp) {
  const date = getCalendarDate(timestamp);
  return `${date.getUTCDate()} ${t(`dates.months.${date.getUTCMonth() + 1}`)}`;
}

/** "31 Mar, 14:05", with the year if it is not that of `now`. */
export function formatDateTime(timestamp, now = getServerTime()) {
  const isCurrentYear =
    getCalendarDate(timestamp).getUTCFullYear() === getCalendarDate(now).getUTCFullYear();
  const date = isCurrentYear ? formatDayAndMonth(timestamp) : formatDate(timestamp);
  return `${date}, ${getLocalTime(timestamp)}`;
}

/** "Today", "Yesterday", a weekday within the last week, or else the date. */
export function formatDay(timestamp, now = getServerTime()) {
  const daysAgo = (getStartOfDay(now) - getStartOfDay(timestamp)) / DAY_MS;
  if (daysAgo === 0) return t('dates.today');
  if (daysAgo === 1) return t('dates.yesterday');
  if (daysAgo < 0 || daysAgo >= DAYS_PER_WEEK) return formatDate(timestamp);
  return t(`dates.weekdays.${getCalendarDate(timestamp).getUTCDay()}`);
}

/** "Just now", "12 min ago", "2 h ago", and after 24 hours the result of `formatDay`. */
export function formatTimeAgo(timestamp, now = getServerTime()) {
  const minutes = differenceInMinutes(now, timestamp);
  const hours = differenceInHours(now, timestamp);
  if (minutes < 1) return t('dates.justNow');
  if (hours < 1) return t('dates.minutesAgo', { count: minutes });
  if (now - timestamp < DAY_MS) return t('dates.hoursAgo', { count: hours });
  return formatDay(timestamp, now);
}
