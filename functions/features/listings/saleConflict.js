import { findSalePriceProblem } from '@fyeka/domain/salePrice';

/** Returns a problem if an unfinished flash sale would raise one of the prices of `product`. */
export async function findSaleConflict(transaction, product) {
  const unfinishedWindows = product.flashWindows.filter(({ endAt }) => endAt > transaction.now);
  const sales = await transaction.getAll(unfinishedWindows.map(({ id }) => `flashSales/${id}`));
  const sale = sales.find((candidate) => findSalePriceProblem(product, candidate));
  if (!sale) return null;
  return {
    reason: sale.repeatId ? 'priceBelowDailySale' : 'priceBelowSale',
    field: 'retailPrice',
    salePrice: sale.salePrice,
    endAt: sale.endAt,
  };
}
