import { getSellerAmount } from '@fyeka/domain/fulfilment';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { cancelParcels } from '../orders/cancelParcels.js';

/**
 * Reverses the delivery of a cash parcel that never arrived, and closes it as lost.
 * A refund would pay the buyer cash that they never handed over.
 */
export async function voidCashDelivery(transaction, parcelId, note) {
  const path = `parcels/${parcelId}`;
  const parcel = await transaction.get(path);
  postLedgerEntry(transaction, 'cashDeliveryVoided', parcelId, {
    orderId: parcel.orderId,
    orderNumber: parcel.orderNumber,
    storeId: parcel.storeId,
    paidAmount: parcel.total,
    sellerAmount: getSellerAmount(parcel),
  });
  transaction.increment(`storeBalances/${parcel.storeId}`, { cashCollected: -parcel.total });
  transaction.update(path, {
    status: 'shipped',
    timeline: parcel.timeline.filter(({ status }) => status !== 'delivered'),
    deliveredAt: null,
    returnDeadline: null,
    fundsStatus: null,
  });
  const cancellation = { actor: 'operator', reason: 'lost', note, restock: false };
  await cancelParcels(transaction, [await transaction.get(path)], cancellation);
}
