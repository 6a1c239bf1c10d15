import { getDocuments } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { getProductPaths } from '../stock/orderStock.js';

/**
 * Runs a transaction on an order, queued behind other work on the order and its products, with
 * which it may share a commit. Refuses with `notFound` if the order is missing or `isAccessible`
 * rejects it. With `movesStock` false it neither waits for the products nor locks them.
 */
export async function runOrderTransaction(context, options, work) {
  const { orderId, isAccessible = () => true, movesStock = true } = options;
  const orderPath = `orders/${orderId}`;
  const [order] = await getDocuments(context.db, [orderPath]);
  if (!order || !isAccessible(order)) throw createRefusal('notFound');

  const parcelPaths = order.parcelIds.map((parcelId) => `parcels/${parcelId}`);
  const productPaths = movesStock ? getProductPaths(order.lines) : [];
  const queueKeys = [orderPath, ...parcelPaths, ...productPaths];
  const prefetchPaths = [...queueKeys, `payments/${order.paymentId}`];
  if (order.referrerId) prefetchPaths.push(`commissions/${orderId}`);

  async function prefetchAndRun(transaction) {
    await transaction.getAll(prefetchPaths);
    return work(transaction);
  }
  return runTransaction(context, prefetchAndRun, { queueKeys, canGroup: true });
}
