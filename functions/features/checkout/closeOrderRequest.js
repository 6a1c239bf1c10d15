import { DAY_MS, HOUR_MS } from '@fyeka/domain/time';
import { deriveId } from '../../core/ids.js';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { runTransaction } from '../../core/transaction.js';
import { getOpenOrderCountsPath } from '../orders/openOrderCounts.js';

const MAX_CLOSED_REQUESTS_PER_HOUR = 60;

export function getClosedRequestPath(orderId) {
  return `closedOrderRequests/${orderId}`;
}

/**
 * Gives the definite outcome of a `placeOrder` call whose reply was lost: its `orderId`, or null.
 * After null, `placeOrder` refuses `requestId`, so a delayed request cannot create an order.
 */
export function closeOrderRequest(context, { requestId }) {
  const { caller, now } = context;
  const orderId = deriveId(caller.id, requestId);

  async function closeRequest(transaction) {
    if (await transaction.get(`orders/${orderId}`)) return { orderId };
    await consumeRateLimit(transaction, {
      key: `closedOrderRequests:${caller.id}`,
      limit: MAX_CLOSED_REQUESTS_PER_HOUR,
      windowMs: HOUR_MS,
    });
    transaction.set(getClosedRequestPath(orderId), { deleteAt: new Date(now + DAY_MS) });
    return { orderId: null };
  }

  return runTransaction(context, closeRequest, { queueKeys: [getOpenOrderCountsPath(caller.id)] });
}
