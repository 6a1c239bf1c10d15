import { DAY_MS, getLocalDate, parseLocalDateTime } from '@fyeka/domain/time';

const getFirstDateOfMonth = (date) => `${date.slice(0, 'YYYY-MM'.length)}-01`;
const getPreviousDate = (date) => getLocalDate(parseLocalDateTime(date) - DAY_MS);

/** Returns inclusive date ranges by name, relative to the date `today`. */
export function getDateRangePresets(today) {
  const yesterday = getPreviousDate(today);
  const lastMonthEnd = getPreviousDate(getFirstDateOfMonth(today));
  return {
    yesterday: { fromDate: yesterday, toDate: yesterday },
    thisMonth: { fromDate: getFirstDateOfMonth(today), toDate: today },
    lastMonth: { fromDate: getFirstDateOfMonth(lastMonthEnd), toDate: lastMonthEnd },
  };
}
