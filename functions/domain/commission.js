import { sumBy } from './collections.js';
import { getKeptAmount } from './lineAmounts.js';
import { getPercentage } from './money.js';

export const COMMISSION_PERCENT = 3;
// Per IP address, which mobile carriers share between many people.
export const MAX_REFERRAL_GUESSES_PER_HOUR = 100;

/** Returns the commission on the goods kept, excluding those from the earner's own store. */
export function getCommissionAmount(parcels, earnerId) {
  const lines = parcels
    .filter((parcel) => parcel.status !== 'cancelled' && parcel.sellerId !== earnerId)
    .flatMap((parcel) => parcel.lines);
  const keptGoodsAmount = sumBy(lines, (line) => getKeptAmount(line, 'paidGoodsAmount'));
  return getPercentage(keptGoodsAmount, COMMISSION_PERCENT);
}

/** Returns when the last return window closes, or null while a live parcel is undelivered. */
export function getCommissionConfirmTime(parcels) {
  const deadlines = parcels
    .filter((parcel) => parcel.status !== 'cancelled')
    .map((parcel) => parcel.returnDeadline);
  return deadlines.length > 0 && deadlines.every(Boolean) ? Math.max(...deadlines) : null;
}

export function canConfirmCommission({ status, hasOpenReturn, confirmAt }, now) {
  return status === 'pending' && !hasOpenReturn && confirmAt !== null && now >= confirmAt;
}
