import { sumBy } from './collections.js';
import { getReturnAmount } from './lineAmounts.js';
import { parsePhone } from './phone.js';
import { findNoteProblem, findParseProblem } from './validation.js';

export const RETURN_REASONS = [
  'damaged',
  'wrongItem',
  'notAsDescribed',
  'wrongSize',
  'changedMind',
  'neverArrived',
  'other',
];
export const MAX_RETURN_PHOTOS = 3;
export const MAX_RETURN_REQUESTS_PER_DAY = 30;

/** Returns the units of a parcel's `line` that are neither returned nor in an open return. */
export function getReturnableQty(line) {
  return line.qty - line.returnedQty - line.openReturnQty;
}

/** Returns the reason why no return can be requested from `parcel`, or null. */
export function findReturnBlocker(parcel, now) {
  if (!parcel.deliveredAt) return 'parcelNotDelivered';
  if (now >= parcel.returnDeadline || parcel.fundsStatus === 'released') {
    return 'returnWindowClosed';
  }
  return parcel.lines.some((line) => getReturnableQty(line) > 0) ? null : 'nothingToReturn';
}

export function findParcelLine(parcel, lineId) {
  return parcel.lines.find((line) => line.id === lineId) ?? null;
}

/**
 * Returns the refund for `qty` units of `line`, assuming that its open returns are received first.
 * The amount is fixed on receipt, and differs by one shilling at most.
 */
export function quoteLineRefund(line, qty) {
  const returnedQty = line.returnedQty + line.openReturnQty;
  return getReturnAmount({ ...line, returnedQty }, 'paidAmount', qty);
}

/** Returns the refund for `lines`, an array of `{ lineId, qty }`. */
export function quoteRefund(parcel, lines) {
  return sumBy(lines, ({ lineId, qty }) => quoteLineRefund(findParcelLine(parcel, lineId), qty));
}

function findLinesProblem(parcel, lines) {
  const field = 'lines';
  if (lines.length === 0) return { reason: 'returnItemsRequired', field };
  if (new Set(lines.map(({ lineId }) => lineId)).size < lines.length) {
    return { reason: 'invalidInput', field };
  }
  for (const { lineId, qty } of lines) {
    const line = findParcelLine(parcel, lineId);
    if (!line) return { reason: 'invalidInput', field };
    const maxQty = getReturnableQty(line);
    if (qty > maxQty) return { reason: 'returnQtyTooHigh', field, title: line.title, maxQty };
  }
  return null;
}

export function findReturnRequestProblems(parcel, { lines, reason, note, mobileNumber = '' }) {
  return [
    findLinesProblem(parcel, lines),
    !reason && { reason: 'returnReasonRequired', field: 'reason' },
    findNoteProblem(note, { isRequired: reason === 'other' }),
    parcel.isCash && findParseProblem('mobileNumber', parsePhone(mobileNumber)),
  ].filter(Boolean);
}
