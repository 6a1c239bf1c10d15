import { getSellerAmount } from '@fyeka/domain/fulfilment';
import { RETURN_WINDOW_MS } from '@fyeka/domain/limits';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { refreshOrder, transitionParcel } from '../orders/orderState.js';
import { runParcelTransaction } from '../orders/runParcelTransaction.js';
import { describeParcelDelivered, describeReceiptConfirmed } from './notifications.js';

async function deliverParcel(transaction, parcel) {
  const { now } = transaction;
  transitionParcel(transaction, parcel, 'delivered', {
    deliveredAt: now,
    returnDeadline: now + RETURN_WINDOW_MS,
    fundsStatus: 'pending',
  });
  postLedgerEntry(transaction, parcel.isCash ? 'deliveredCash' : 'deliveredPrepaid', parcel.id, {
    orderId: parcel.orderId,
    orderNumber: parcel.orderNumber,
    storeId: parcel.storeId,
    paidAmount: parcel.total,
    sellerAmount: getSellerAmount(parcel),
  });
  if (parcel.isCash) {
    transaction.increment(`storeBalances/${parcel.storeId}`, { cashCollected: parcel.total });
  }
  await refreshOrder(transaction, parcel.orderId);
}

// Seller and buyer may both report one delivery; the second report does nothing.

export function markDelivered(context, { parcelId }) {
  const isAccessible = (parcel) => parcel.sellerId === context.caller.id;
  const options = { parcelId, isAccessible, movesStock: false };
  return runParcelTransaction(context, options, async (transaction, parcel) => {
    if (parcel.deliveredAt) return;
    await deliverParcel(transaction, parcel);
    notifyProfile(transaction, parcel.profileId, describeParcelDelivered(parcel));
  });
}

export function confirmReceived(context, { parcelId }) {
  const isAccessible = (parcel) => parcel.profileId === context.caller.id;
  const options = { parcelId, isAccessible, movesStock: false };
  return runParcelTransaction(context, options, async (transaction, parcel) => {
    if (parcel.deliveredAt) return;
    await deliverParcel(transaction, parcel);
    notifyProfile(transaction, parcel.sellerId, describeReceiptConfirmed(parcel));
  });
}
