import { isGatewayMethod } from '@fyeka/domain/paymentMethods';
import * as logger from 'firebase-functions/logger';
import { listDocuments, processDocuments } from '../../core/documents.js';
import { cancelParcels } from '../orders/cancelParcels.js';
import { loadOrder } from '../orders/orderState.js';
import { runOrderTransaction } from '../orders/runOrderTransaction.js';
import { GATEWAY_CONCURRENCY } from './checkPendingPayments.js';
import { checkGatewayStatus } from './gatewayCalls.js';

// An attempt whose `start` threw is failed, but keeps `nextCheckAt`: the gateway may have accepted it.
function isUnresolved({ status, nextCheckAt }) {
  return status === 'pending' || nextCheckAt !== null;
}

async function checkUnresolvedAttempts(context, orderId) {
  const attempts = await listDocuments(
    context.db.collection('payments').where('orderId', '==', orderId),
  );
  async function checkAttempt(payment) {
    try {
      await checkGatewayStatus(context, payment);
    } catch (error) {
      // A gateway outage must not hold stock forever; money that arrives later is refunded.
      logger.error(`PaymentGateway.status failed for payment ${payment.id}.`, error);
    }
  }
  await Promise.all(attempts.filter(isUnresolved).map(checkAttempt));
}

async function cancelUnpaidOrder(context, { id: orderId, paymentMethod }) {
  if (isGatewayMethod(paymentMethod)) await checkUnresolvedAttempts(context, orderId);
  await runOrderTransaction(context, { orderId }, async (transaction) => {
    const { order, parcels } = await loadOrder(transaction, orderId);
    if (order.status !== 'placed') return;
    await cancelParcels(transaction, parcels, { actor: 'system', reason: 'unpaid' });
  });
}

/** Cancels mobile, card and bank orders that are past their payment deadline. */
export function cancelUnpaidOrders(context) {
  const query = context.db
    .collection('orders')
    .where('status', '==', 'placed')
    .where('paymentDeadline', '<=', context.now);
  return processDocuments(query, (order) => cancelUnpaidOrder(context, order), {
    concurrency: GATEWAY_CONCURRENCY,
  });
}
