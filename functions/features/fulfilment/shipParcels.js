import { getUniqueValues } from '@fyeka/domain/collections';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { refreshOrder, transitionParcel } from '../orders/orderState.js';
import { describeParcelShipped } from './notifications.js';

/** Marks the caller's parcels shipped. One that is no longer ready is returned in `skipped`. */
export function shipParcels(context, { parcelIds, carrier, waybill }) {
  const paths = getUniqueValues(parcelIds).map((parcelId) => `parcels/${parcelId}`);
  const shipment = { carrier: carrier || null, waybill: waybill || null };

  async function shipReadyParcels(transaction) {
    const parcels = await transaction.getAll(paths);
    if (parcels.some((parcel) => parcel?.sellerId !== context.caller.id)) {
      throw createRefusal('notFound');
    }

    const readyParcels = parcels.filter((parcel) => parcel.status === 'confirmed');
    for (const parcel of readyParcels) {
      transitionParcel(transaction, parcel, 'shipped', shipment);
      notifyProfile(transaction, parcel.profileId, describeParcelShipped(parcel));
    }
    // A store has one parcel per order, so these orders are distinct.
    await Promise.all(readyParcels.map(({ orderId }) => refreshOrder(transaction, orderId)));

    const skipped = parcels
      .filter((parcel) => parcel.status !== 'confirmed')
      .map(({ id, orderNumber, status }) => ({ id, orderNumber, status }));
    return { shippedCount: readyParcels.length, skipped };
  }

  return runTransaction(context, shipReadyParcels, { queueKeys: paths });
}
