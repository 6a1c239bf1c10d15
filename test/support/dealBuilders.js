import { DAY_MS, HOUR_MS } from '@fyeka/domain/time';

/** Saves a live voucher, LEO5000, for 5,000 off once per shopper, unless `fields` says otherwise. */
export async function createVoucher(shop, { operator, ...fields } = {}) {
  const startAt = fields.startAt ?? shop.clock.getTime() - HOUR_MS;
  const { id } = await shop.call(operator ?? (await shop.createOperator()), 'saveVoucher', {
    code: 'LEO5000',
    kind: 'fixed',
    value: 5000,
    minSpend: 0,
    maxDiscount: null,
    startAt,
    endAt: startAt + DAY_MS,
    usesPerUser: 1,
    totalUses: 100,
    ...fields,
  });
  return shop.getDocument(`vouchers/${id}`);
}

/** Saves a live sale of 10 units of `product` at 40% off, unless `fields` says otherwise. */
export async function createFlashSale(shop, product, { operator, ...fields } = {}) {
  const startAt = fields.startAt ?? shop.clock.getTime() - HOUR_MS;
  const { id } = await shop.call(operator ?? (await shop.createOperator()), 'saveFlashSale', {
    productId: product.id,
    salePrice: Math.round(product.retailPrice * 0.6),
    startAt,
    endAt: startAt + 3 * HOUR_MS,
    qtyLimit: 10,
    ...fields,
  });
  return shop.getDocument(`flashSales/${id}`);
}
