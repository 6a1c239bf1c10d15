import { UNDELIVERED_STATUSES } from '@fyeka/domain/orderStatus';
import { createRefusal } from '../../core/refusal.js';

// A counter document per buyer lets checkout enforce its limits without a query.

export function getOpenOrderCountsPath(profileId) {
  return `openOrderCounts/${profileId}`;
}

function getCounterName(paymentMethod, status) {
  if (paymentMethod === 'cod') {
    return UNDELIVERED_STATUSES.includes(status) ? 'cashCount' : null;
  }
  return status === 'placed' ? 'unpaidCount' : null;
}

/** @param {string | null} previousStatus Null for a new order. */
export function updateOpenOrderCounts(transaction, order, previousStatus, nextStatus) {
  const previousCounter = getCounterName(order.paymentMethod, previousStatus);
  const nextCounter = getCounterName(order.paymentMethod, nextStatus);
  if (previousCounter === nextCounter) return;
  const path = getOpenOrderCountsPath(order.profileId);
  if (previousCounter) transaction.increment(path, { [previousCounter]: -1 });
  if (nextCounter) transaction.increment(path, { [nextCounter]: 1 });
}

export async function checkOpenOrderLimit(transaction, paymentMethod) {
  const { caller, settings } = transaction.context;
  const counts = await transaction.get(getOpenOrderCountsPath(caller.id));
  const { cashCount = 0, unpaidCount = 0 } = counts ?? {};
  if (paymentMethod === 'cod' && cashCount >= settings.maxOpenCashOrders) {
    throw createRefusal('tooManyCashOrders', { limit: settings.maxOpenCashOrders });
  }
  if (paymentMethod !== 'cod' && unpaidCount >= settings.maxUnpaidOrders) {
    throw createRefusal('tooManyUnpaidOrders', { limit: settings.maxUnpaidOrders });
  }
}
