import { sumBy } from './collections.js';
import { getCashDue } from './fulfilment.js';

const sumTotals = (parcels) => sumBy(parcels, (parcel) => parcel.total);

/**
 * Splits the total of `order` by what became of it. Cash is paid parcel by parcel, and the cash of
 * a cancelled parcel is `waivedAmount`. A cancelled prepaid parcel stays paid, and has a refund.
 */
export function getOrderAmounts(order, parcels) {
  if (order.paymentMethod !== 'cod') {
    return { paidAmount: order.confirmedAt ? order.total : 0, cashDue: 0, waivedAmount: 0 };
  }
  return {
    paidAmount: sumTotals(parcels.filter((parcel) => parcel.deliveredAt)),
    cashDue: sumBy(parcels, getCashDue),
    waivedAmount: sumTotals(parcels.filter((parcel) => parcel.status === 'cancelled')),
  };
}

/** A receipt exists once the order is prepaid, or the cash of one parcel is collected. */
export function hasReceipt(order, parcels) {
  if (order.paymentMethod === 'cod') return parcels.some((parcel) => parcel.deliveredAt);
  return Boolean(order.confirmedAt);
}
