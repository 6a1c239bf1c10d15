import { priceLines } from './cartLines.js';
import { groupBy, sumBy } from './collections.js';
import { getDeliveryFee } from './delivery.js';
import { findMinSpendProblem, getVoucherDiscount } from './vouchers.js';

export function getLineValue(line) {
  return line.unitPrice * line.qty;
}

/**
 * Prices a cart. The app shows this quote and the server charges it.
 * @param {object} cart
 * @param {import('./cartLines.js').CartCatalog} cart.catalog
 * @param {object | null} cart.voucher A voucher that has passed `findVoucherProblem`.
 * @param {string | null} cart.region The destination; with null, delivery is not included.
 */
export function quoteCart({ lines, catalog, voucher, region, buyerId, settings, now }) {
  const pricedLines = priceLines({ lines, catalog, buyerId, now });
  const linesByStore = groupBy(
    pricedLines.filter((line) => line.unitPrice > 0 || !line.problem),
    (line) => line.storeId,
  );
  const parcels = [...linesByStore].map(([storeId, storeLines]) => ({
    storeId,
    lines: storeLines,
    deliveryFee: region ? getDeliveryFee(settings, catalog.stores[storeId].region, region) : 0,
  }));

  const subtotal = sumBy(pricedLines, getLineValue);
  const deliveryFee = sumBy(parcels, (parcel) => parcel.deliveryFee);
  const voucherProblem = voucher ? findMinSpendProblem(voucher, subtotal) : null;
  const discountParts =
    voucher && !voucherProblem
      ? getVoucherDiscount(voucher, { subtotal, deliveryFee })
      : { goods: 0, delivery: 0 };
  const discount = discountParts.goods + discountParts.delivery;

  return {
    lines: pricedLines,
    parcels,
    subtotal,
    discount,
    discountParts,
    deliveryFee,
    total: subtotal - discount + deliveryFee,
    voucherProblem,
  };
}
