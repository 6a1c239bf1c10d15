import { getLocalTime, getStartOfDay } from '@fyeka/domain/time';
import { t } from 'i18next';

import { formatDate, formatDateTime, isToday } from '../../lib/dates';

/** "18:00" today, otherwise "31 Mar, 18:00". */
export function formatDealTime(timestamp) {
  return isToday(timestamp) ? getLocalTime(timestamp) : formatDateTime(timestamp);
}

/** `endAt` is exclusive, so an end at midnight is shown as the day before it. */
export function formatDealEnd(endAt) {
  if (endAt !== getStartOfDay(endAt)) return t('deals.until', { when: formatDealTime(endAt) });
  const lastMoment = endAt - 1;
  return isToday(lastMoment)
    ? t('deals.untilMidnight')
    : t('deals.until', { when: formatDate(lastMoment) });
}

export function formatVoucherValue({ kind, value, maxDiscount }) {
  if (kind === 'fixed') return t('deals.voucher.fixed', { value });
  return maxDiscount === null
    ? t('deals.voucher.percent', { value })
    : t('deals.voucher.cappedPercent', { value, maxDiscount });
}

export function formatMinSpend({ minSpend }) {
  return minSpend > 0 ? t('deals.voucher.minSpend', { minSpend }) : t('deals.voucher.anyOrder');
}
