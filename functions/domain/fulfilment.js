import { sumBy } from './collections.js';
import { MAX_NOTE_LENGTH, MAX_REFERENCE_LENGTH } from './limits.js';
import { getKeptAmount } from './lineAmounts.js';
import { findTextProblem } from './validation.js';

export function findShipmentProblem({ carrier = '', waybill = '' }) {
  const rules = { maxLength: MAX_REFERENCE_LENGTH, isRequired: false };
  return findTextProblem('carrier', carrier, rules) ?? findTextProblem('waybill', waybill, rules);
}

/** `restock` is null until answered. The reason 'other' explains nothing, so it needs a `note`. */
export function findCancellationProblems({ reason, restock, note }) {
  return [
    !reason && { reason: 'cancelReasonRequired', field: 'reason' },
    restock === null && { reason: 'restockAnswerRequired', field: 'restock' },
    findTextProblem('note', note, { maxLength: MAX_NOTE_LENGTH, isRequired: reason === 'other' }),
  ].filter(Boolean);
}

export function isAwaitingDelivery({ status }) {
  return status === 'confirmed' || status === 'shipped';
}

/** Returns the cash that the buyer has yet to pay on delivery of `parcel`. */
export function getCashDue(parcel) {
  return parcel.isCash && isAwaitingDelivery(parcel) ? parcel.total : 0;
}

/** Returns what the seller earns from `parcel`, after returns and the platform's fee. */
export function getParcelEarnings({ lines, deliveryFee }) {
  const sellerAmount = sumBy(lines, (line) => line.sellerAmount);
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
