import { sumBy } from '@fyeka/domain/collections';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { createRefund } from '../refunds/createRefund.js';
import { releaseParcelStock } from '../stock/orderStock.js';
import { addVoucherUses } from '../voucherUses/voucherUses.js';
import { describeCancellationForBuyer, describeCancellationForSeller } from './notifications.js';
import { loadOrder, refreshOrder, transitionParcel } from './orderState.js';

const INDIRECT_CANCELLATION = { actor: 'system', reason: 'otherParcel', note: '' };

/** Turns the money paid for `parcels` into one refund due, and returns its amount. */
function refundParcels(transaction, { order, payment }, parcels) {
  const isPrepaid = order.paymentMethod !== 'cod' && order.confirmedAt;
  const amount = isPrepaid ? sumBy(parcels, (parcel) => parcel.total) : 0;
  if (amount === 0) return 0;

  const refundId = `cancelled_${parcels[0].id}`;
  createRefund(transaction, { id: refundId, order, payment, amount, cause: 'cancelled' });
  postLedgerEntry(transaction, 'paidParcelCancelled', parcels[0].id, {
    orderId: order.id,
    orderNumber: order.number,
    refundId,
    amount,
  });
  return amount;
}

/**
 * Cancels `parcels` of one order: releases their stock, records the refund due and notifies.
 * An order that awaits payment must have all of its parcels cancelled together.
 * @param {object} options
 * @param {'buyer' | 'seller' | 'operator' | 'system'} options.actor
 * @param {string} options.reason A code, such as 'unpaid', 'outOfStock', 'lost' or 'refused'.
 * @param {boolean} [options.restock] False for shipped goods that do not come back.
 * @param {string} [options.causeParcelId] The only parcel that `reason` and `note` describe.
 */
export async function cancelParcels(transaction, parcels, options) {
  const { actor, reason, note = '', restock = true, causeParcelId } = options;
  const { order, payment } = await loadOrder(transaction, parcels[0].orderId);

  for (const parcel of parcels) {
    const isIndirect = causeParcelId && parcel.id !== causeParcelId;
    const cancellation = isIndirect ? INDIRECT_CANCELLATION : { actor, reason, note };
    transitionParcel(transaction, parcel, 'cancelled', { cancellation });
    await releaseParcelStock(transaction, parcel, { restock });
    if (parcel.confirmedAt && actor !== 'seller') {
      notifyProfile(transaction, parcel.sellerId, describeCancellationForSeller(parcel, reason));
    }
  }
  const refundAmount = refundParcels(transaction, { order, payment }, parcels);

  await refreshOrder(transaction, order.id);
  const isWholeOrder = (await transaction.get(`orders/${order.id}`)).status === 'cancelled';
  if (isWholeOrder) addVoucherUses(transaction, order, -1);

  const outcome = { order, parcels, reason, refundAmount, isWholeOrder };
  notifyProfile(transaction, order.profileId, describeCancellationForBuyer(outcome));
}
