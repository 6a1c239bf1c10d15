import { canCancelOrder, isUnshipped } from '@fyeka/domain/orderStatus';
import { createRefusal } from '../../core/refusal.js';
import { cancelParcels } from './cancelParcels.js';
import { loadOrder } from './orderState.js';
import { runOrderTransaction } from './runOrderTransaction.js';

export function cancelOrder(context, { orderId }) {
  const isAccessible = (order) => order.profileId === context.caller.id;
  return runOrderTransaction(context, { orderId, isAccessible }, async (transaction) => {
    const { order, parcels } = await loadOrder(transaction, orderId);
    if (order.status === 'cancelled') return;
    if (!canCancelOrder(parcels)) throw createRefusal('orderShipped');
    await cancelParcels(transaction, parcels.filter(isUnshipped), {
      actor: 'buyer',
      reason: 'buyerRequest',
    });
  });
}
