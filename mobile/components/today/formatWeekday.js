import { t } from 'i18next';

/** The short weekday of `date` ('YYYY-MM-DD'), for the label of a chart's bar. */
export function formatWeekday(date) {
  return t(`today.weekdays.${new Date(date).getUTCDay()}`);
}
