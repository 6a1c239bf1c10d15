import { canCancelOrder, isUnshipped } from '@fyeka/domain/orderStatus';
import { countRateLimitUse } from '../../core/rateLimit.js';
import { createRefusal } from '../../core/refusal.js';
import { getCancellationLimit } from './cancellationLimit.js';
import { cancelParcels } from './cancelParcels.js';
import { loadOrder } from './orderState.js';
import { runOrderTransaction } from './runOrderTransaction.js';

export function cancelOrder(context, { orderId }) {
  const isAccessible = (order) => order.profileId === context.caller.id;
  return runOrderTransaction(context, { orderId, isAccessible }, async (transaction) => {
    const { order, parcels } = await loadOrder(transaction, orderId);
    if (order.status === 'cancelled') return;
    if (!canCancelOrder(parcels)) throw createRefusal('orderShipped');
    await countRateLimitUse(transaction, getCancellationLimit(order.profileId));
    await cancelParcels(transaction, parcels.filter(isUnshipped), {
      actor: 'buyer',
      reason: 'buyerRequest',
    });
  });
}
