import { isGatewayMethod } from '@fyeka/domain/paymentMethods';
import * as logger from 'firebase-functions/logger';
import { listDocuments, processDocuments } from '../../core/documents.js';
import { cancelParcels } from '../orders/cancelParcels.js';
import { loadOrder } from '../orders/orderState.js';
import { runOrderTransaction } from '../orders/runOrderTransaction.js';
import { GATEWAY_CONCURRENCY } from './checkPendingPayments.js';
import { checkGatewayStatus } from './gatewayCalls.js';

async function checkPendingAttempts(context, orderId) {
  const query = context.db
    .collection('payments')
    .where('orderId', '==', orderId)
    .where('status', '==', 'pending');
  for (const payment of await listDocuments(query)) {
    try {
      await checkGatewayStatus(context, payment);
    } catch (error) {
      // A gateway outage must not hold stock forever; money that arrives later is refunded.
      logger.error(`PaymentGateway.status failed for payment ${payment.id}.`, error);
    }
  }
}

async function cancelUnpaidOrder(context, { id: orderId, paymentMethod }) {
  if (isGatewayMethod(paymentMethod)) await checkPendingAttempts(context, orderId);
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
