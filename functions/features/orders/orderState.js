import { canTransitionParcel, getOrderStatus } from '@fyeka/domain/orderStatus';
import { getCashPaymentState } from '@fyeka/domain/paymentStatus';
import { createRefusal } from '../../core/refusal.js';
import { syncCommission } from '../commissions/syncCommission.js';
import { updateOpenOrderCounts } from './openOrderCounts.js';

/** Returns an order with its parcels and current payment, including this transaction's writes. */
export async function loadOrder(transaction, orderId) {
  const order = await transaction.getRequired(`orders/${orderId}`);
  const [payment, ...parcels] = await transaction.getAll([
    `payments/${order.paymentId}`,
    ...order.parcelIds.map((parcelId) => `parcels/${parcelId}`),
  ]);
  return { order, payment, parcels };
}

/**
 * Moves `parcel` to `status`, with other field `changes`, or refuses if that is not allowed.
 * Call `refreshOrder` afterwards.
 */
export function transitionParcel(transaction, parcel, status, changes = {}) {
  if (!canTransitionParcel(parcel, status)) {
    throw createRefusal('parcelStatusChanged', { status: parcel.status });
  }
  const statusChangedAt = transaction.now;
  const timeline = [...parcel.timeline, { status, at: statusChangedAt }];
  transaction.update(`parcels/${parcel.id}`, { ...changes, status, statusChangedAt, timeline });
}

/**
 * Recomputes everything derived from an order's parcels and payment: its statuses, a cash payment,
 * the buyer's open-order counts and the commission. Call it after changing either.
 */
export async function refreshOrder(transaction, orderId) {
  const { order, payment, parcels } = await loadOrder(transaction, orderId);
  const changes = { status: getOrderStatus(parcels), paymentStatus: payment.status };
  if (order.paymentMethod === 'cod') {
    const cashState = getCashPaymentState(payment, parcels);
    transaction.update(`payments/${payment.id}`, cashState);
    changes.paymentStatus = cashState.status;
  }
  transaction.update(`orders/${orderId}`, changes);
  updateOpenOrderCounts(transaction, order, order.status, changes.status);
  await syncCommission(transaction, order, parcels);
}
