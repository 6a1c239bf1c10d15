import { sumBy } from './collections.js';
import { MAX_REFERENCE_LENGTH } from './limits.js';
import { getKeptAmount } from './lineAmounts.js';
import { AWAITING_DELIVERY_STATUSES } from './orderStatus.js';
import { findNoteProblem, findTextProblem } from './validation.js';

export function findShipmentProblem({ carrier = '', waybill = '' }) {
  const rules = { maxLength: MAX_REFERENCE_LENGTH, isRequired: false };
  return findTextProblem('carrier', carrier, rules) ?? findTextProblem('waybill', waybill, rules);
}

/** `restock` is null until answered. The reason 'other' explains nothing, so it needs a `note`. */
export function findCancellationProblems({ reason, restock, note }) {
  return [
    !reason && { reason: 'cancelReasonRequired', field: 'reason' },
    restock === null && { reason: 'restockAnswerRequired', field: 'restock' },
    findNoteProblem(note, { isRequired: reason === 'other' }),
  ].filter(Boolean);
}

export function isAwaitingDelivery({ status }) {
  return AWAITING_DELIVERY_STATUSES.includes(status);
}

/** Returns the cash that the buyer has yet to pay on delivery of `parcel`. */
export function getCashDue(parcel) {
  return parcel.isCash && isAwaitingDelivery(parcel) ? parcel.total : 0;
}

/** Returns the seller's own price for the goods and delivery of a parcel, before any return. */
export function getSellerAmount({ lines }) {
  return sumBy(lines, (line) => line.sellerAmount);
}

/** Returns what the seller earns from `parcel`, after returns and the platform's fee. */
export function getParcelEarnings({ lines, deliveryFee }) {
  const sellerAmount = getSellerAmount({ lines });
  const keptAmount = sumBy(lines, (line) => getKeptAmount(line, 'sellerAmount'));
  const platformFee = sumBy(lines, (line) => getKeptAmount(line, 'platformFee'));
  return {
    goodsAmount: sellerAmount - deliveryFee,
    subsidyAmount: keptAmount - sumBy(lines, (line) => getKeptAmount(line, 'paidAmount')),
    returnedAmount: sellerAmount - keptAmount,
    platformFee,
    netAmount: keptAmount - platformFee,
  };
}
