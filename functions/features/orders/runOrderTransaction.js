import { getDocument } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { getProductPaths } from '../stock/orderStock.js';

/**
 * Runs a transaction on an order that may move stock, queued behind other work on the order and
 * its products. Refuses with `notFound` if the order is missing or `isAccessible` rejects it.
 */
export async function runOrderTransaction(context, { orderId, isAccessible = () => true }, work) {
  const orderPath = `orders/${orderId}`;
  const order = await getDocument(context.db, orderPath);
  if (!order || !isAccessible(order)) throw createRefusal('notFound');

  const parcelPaths = order.parcelIds.map((parcelId) => `parcels/${parcelId}`);
  const queueKeys = [orderPath, ...parcelPaths, ...getProductPaths(order.lines)];
  async function prefetchAndRun(transaction) {
    await transaction.getAll([...queueKeys, `payments/${order.paymentId}`]);
    return work(transaction);
  }
  return runTransaction(context, prefetchAndRun, { queueKeys });
}
