import { DAY_MS, getEndOfDate, parseLocalDateTime } from './time.js';

export const MAX_LEDGER_EXPORT_DAYS = 366;
export const MAX_LEDGER_EXPORT_ENTRIES = 50_000;

/** Converts two inclusive East Africa Time dates to timestamps. `endAt` is exclusive. */
export function getDateRangeBounds({ fromDate, toDate }) {
  return { startAt: parseLocalDateTime(fromDate), endAt: getEndOfDate(toDate) };
}

export function findDateRangeProblem({ fromDate, toDate }) {
  const { startAt, endAt } = getDateRangeBounds({ fromDate, toDate });
  if (Number.isNaN(startAt)) return { reason: 'required', field: 'fromDate' };
  if (Number.isNaN(endAt)) return { reason: 'required', field: 'toDate' };
  if (endAt <= startAt) return { reason: 'dateRangeReversed', field: 'toDate' };
  if (endAt - startAt > MAX_LEDGER_EXPORT_DAYS * DAY_MS) {
    return { reason: 'dateRangeTooLong', field: 'toDate', maxDays: MAX_LEDGER_EXPORT_DAYS };
  }
  return null;
}

export function findEntryCountProblem(entryCount) {
  if (entryCount <= MAX_LEDGER_EXPORT_ENTRIES) return null;
  return { reason: 'tooManyLedgerEntries', field: 'toDate', limit: MAX_LEDGER_EXPORT_ENTRIES };
}
