import { sumBy } from '@fyeka/domain/collections';
import { t } from 'i18next';
import { joinDetails } from './joinDetails';

/** Formats a return as "2 of 20 · Arrived damaged · 3 photos". */
export function formatReturnSummary({ lines, reason, photos }) {
  return joinDetails([
    t('returns.qtyOf', {
      qty: sumBy(lines, (line) => line.qty),
      orderedQty: sumBy(lines, (line) => line.orderedQty),
    }),
    t(`returns.reason.${reason}`),
    photos.length > 0 && t('returns.photoCount', { count: photos.length }),
  ]);
}

export function formatRefundDestination({ paymentMethod, mobileNumber }) {
  return mobileNumber
    ? t('returns.destination.number', { mobileNumber })
    : t(`returns.destination.${paymentMethod}`);
}
