import { getCommissionAmount, getCommissionConfirmTime } from '@fyeka/domain/commission';
import { getFirstName } from '@fyeka/domain/text';

/** Derives the commission of a referred `order` from its `parcels`, until it is confirmed. */
export async function syncCommission(transaction, order, parcels) {
  if (!order.referrerId || !order.confirmedAt) return;
  const path = `commissions/${order.id}`;
  const storedCommission = await transaction.get(path);
  if (storedCommission && storedCommission.status !== 'pending') return;

  const amount = getCommissionAmount(parcels, order.referrerId);
  if (amount === 0) {
    const changes = { status: 'void', confirmAt: null, hasOpenReturn: false };
    if (storedCommission) transaction.update(path, changes);
    return;
  }
  transaction.set(path, {
    earnerId: order.referrerId,
    orderId: order.id,
    buyerFirstName: getFirstName(order.buyerName),
    amount,
    status: 'pending',
    confirmAt: getCommissionConfirmTime(parcels),
    hasOpenReturn: parcels.some((parcel) => parcel.openReturnCount > 0),
    payoutSequence: null,
    payoutId: null,
    createdAt: order.confirmedAt,
  });
}
