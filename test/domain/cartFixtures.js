import { indexById } from '@fyeka/domain/collections';
import { quoteCart } from '@fyeka/domain/quote';
import { DEFAULT_SETTINGS } from '@fyeka/domain/settings';
import { getProductDefaults } from '../../functions/features/listings/productRecord.js';

export const NOW = Date.UTC(2027, 2, 10, 9);

const STORE = { id: 'store', ownerId: 'seller', region: 'Mwanza', status: 'active' };

export function buildProduct(fields) {
  return {
    ...getProductDefaults(STORE.id, NOW),
    id: 'lotion',
    retailPrice: 5000,
    stock: 100_000,
    ...fields,
  };
}

export function buildVoucher(kind, value, fields) {
  return { kind, value, minSpend: 0, maxDiscount: null, ...fields };
}

export function buildCatalog(products, fields) {
  return {
    products: indexById(products),
    stores: indexById([STORE]),
    flashSales: {},
    flashPurchasedQty: {},
    campaigns: {},
    ...fields,
  };
}

/** Quotes `lines` of `products`, all from one store. */
export function buildQuote({
  products,
  lines,
  voucher = null,
  deliveryFee = 3000,
  ...catalogFields
}) {
  return quoteCart({
    lines,
    catalog: buildCatalog(products, catalogFields),
    voucher,
    region: STORE.region,
    buyerId: 'buyer',
    settings: { ...DEFAULT_SETTINGS, sameRegionDeliveryFee: deliveryFee },
    now: NOW,
  });
}
