import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fyeka/domain/time';

import { formatDate, formatDateTime, formatDay, formatTimeAgo } from '../../mobile/lib/dates';
import { i18n } from '../../mobile/lib/i18n';

// Wednesday 31 March 2027, 15:00 in East Africa.
const NOW = Date.UTC(2027, 2, 31, 12);

afterEach(() => i18n.changeLanguage('en'));

test('the date changes at midnight East Africa Time', () => {
  expect(formatDateTime(Date.UTC(2027, 2, 31, 20, 59), NOW)).toBe('31 Mar, 23:59');
  expect(formatDateTime(Date.UTC(2027, 2, 31, 21), NOW)).toBe('1 Apr, 00:00');
});

test('a time in another year names the year', () => {
  expect(formatDateTime(Date.UTC(2026, 11, 25, 6), NOW)).toBe('25 Dec 2026, 09:00');
});

test('Swahili has its own month and day names', () => {
  i18n.changeLanguage('sw');
  expect(formatDate(NOW)).toBe('31 Machi 2027');
  expect(formatDay(NOW - 2 * DAY_MS, NOW)).toBe('Jumatatu');
});

test.each([
  [-MINUTE_MS, 'Just now'],
  [12 * MINUTE_MS, '12 min ago'],
  [2 * HOUR_MS, '2 h ago'],
  [DAY_MS, 'Yesterday'],
  [3 * DAY_MS, 'Sunday'],
  [7 * DAY_MS, '24 Mar 2027'],
])('an age of %i ms is shown as "%s"', (ageMs, expected) => {
  expect(formatTimeAgo(NOW - ageMs, NOW)).toBe(expected);
});
