/**
 * A sale never raises a price: `salePrice` must be below retail, and not above any tier that a
 * buyer could reach within the sale's limits. `maxLimitPerBuyer` is the limit that would fix it.
 */
export function findSalePriceProblem({ retailPrice, wholesaleTiers }, sale) {
  if (sale.salePrice >= retailPrice) {
    return { reason: 'saleNotBelowRetail', field: 'salePrice', retailPrice };
  }
  const reachableQty = Math.min(sale.qtyLimit, sale.limitPerBuyer ?? Infinity);
  const cheaperTier = wholesaleTiers.find(
    ({ minQty, unitPrice }) => minQty <= reachableQty && unitPrice < sale.salePrice,
  );
  if (!cheaperTier) return null;
  return {
    reason: 'saleAboveTier',
    field: 'salePrice',
    ...cheaperTier,
    maxLimitPerBuyer: cheaperTier.minQty - 1,
  };
}
