import { getSellerAmount } from '@fyeka/domain/fulfilment';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { takeOrderStock } from '../stock/orderStock.js';
import { describeNewParcel, describeOrderConfirmed } from './notifications.js';
import { loadOrder, refreshOrder, transitionParcel } from './orderState.js';

/** Confirms an order that is paid, or placed with cash on delivery, and takes its stock. */
export async function confirmOrder(transaction, orderId) {
  const { order, parcels } = await loadOrder(transaction, orderId);
  const confirmedAt = transaction.now;
  await takeOrderStock(transaction, order);
  for (const parcel of parcels) {
    // Stored on the parcel because an aggregation query cannot sum over `lines`.
    const salesAmount = getSellerAmount(parcel);
    transitionParcel(transaction, parcel, 'confirmed', { confirmedAt, salesAmount });
    notifyProfile(transaction, parcel.sellerId, describeNewParcel(parcel));
  }
  transaction.update(`orders/${orderId}`, { confirmedAt, paymentDeadline: null });
  notifyProfile(transaction, order.profileId, describeOrderConfirmed(order));
  await refreshOrder(transaction, orderId);
}
