import { sumBy } from './collections.js';
import { PAYMENT_POLL_TIMEOUT_MS } from './limits.js';

/** A retry is offered after a failure, or once the app has stopped polling. */
export function canRetryPayment(payment, now) {
  const isStillPending = payment.status === 'pending' && now >= getPollDeadline(payment);
  return payment.status === 'failed' || isStillPending;
}

export function getPollDeadline(payment) {
  return payment.createdAt + PAYMENT_POLL_TIMEOUT_MS;
}

/** Returns why `amount` cannot confirm `order`, or null if it can. */
export function findStrayCause(order, amount) {
  if (order.status !== 'placed') return order.confirmedAt ? 'duplicatePayment' : 'latePayment';
  return amount === order.total ? null : 'wrongAmount';
}

/** Returns the status of a payment whose money has all arrived. */
export function getReceivedStatus({ receivedAmount, refundedAmount }) {
  return refundedAmount > 0 && refundedAmount === receivedAmount ? 'refunded' : 'paid';
}

/** Derives the fields of a cash payment: cash is collected parcel by parcel, on delivery. */
export function getCashPaymentState({ refundedAmount }, parcels) {
  const liveParcels = parcels.filter((parcel) => parcel.status !== 'cancelled');
  if (liveParcels.length === 0) return { status: 'failed', receivedAmount: 0 };

  const deliveredParcels = liveParcels.filter((parcel) => parcel.deliveredAt);
  const receivedAmount = sumBy(deliveredParcels, (parcel) => parcel.total);
  const isCollected = deliveredParcels.length === liveParcels.length;
  return {
    amount: sumBy(liveParcels, (parcel) => parcel.total),
    receivedAmount,
    status: isCollected ? getReceivedStatus({ receivedAmount, refundedAmount }) : 'pending',
  };
}

/** Returns the state that the buyer is shown for `order` and its current `payment`. */
export function getPaymentState(order, payment, now) {
  if (order.status === 'cancelled') return 'cancelled';
  if (order.paymentMethod === 'cod' && order.paymentStatus === 'pending') return 'cash';
  if (order.confirmedAt) return 'paid';
  if (now >= order.paymentDeadline) return 'expired';
  if (order.paymentMethod === 'bank') return 'transfer';
  if (payment.status === 'failed') return 'failed';
  return canRetryPayment(payment, now) ? 'stillPending' : 'pending';
}
