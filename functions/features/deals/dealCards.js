import { findSaleProductProblem, getRegularPrice } from '@fyeka/domain/flashSales';
import { getMinimumQty } from '@fyeka/domain/pricing';
import { getAvailableStock } from '@fyeka/domain/stock';
import { getDocumentsById } from '../../core/documents.js';

function getQtyLeft(sale, product) {
  return Math.min(sale.qtyLimit - sale.qtySold, getAvailableStock(product));
}

function canBuySale(sale, product, store) {
  return (
    product.active &&
    store.status === 'active' &&
    getQtyLeft(sale, product) >= getMinimumQty(product) &&
    !findSaleProductProblem(product, sale)
  );
}

export function summarizeProduct({ title, images, categoryId }) {
  return { title, image: images[0] ?? null, categoryId };
}

function buildSaleCard(sale, product) {
  const { id, productId, salePrice, qtySold, startAt, endAt } = sale;
  return {
    id,
    productId,
    ...summarizeProduct(product),
    salePrice,
    regularPrice: getRegularPrice(product),
    qtySold,
    qtyLeft: getQtyLeft(sale, product),
    startAt,
    endAt,
  };
}

/** Returns the card of each of `sales` that can be bought. */
export async function buildSaleCards(sales, db) {
  const productIds = sales.map((sale) => sale.productId);
  const products = await getDocumentsById(db, 'products', productIds);
  const storeIds = Object.values(products).map((product) => product.storeId);
  const stores = await getDocumentsById(db, 'stores', storeIds);
  return sales.flatMap((sale) => {
    const product = products[sale.productId];
    return canBuySale(sale, product, stores[product.storeId]) ? [buildSaleCard(sale, product)] : [];
  });
}

function buildVoucherCard({ id, code, kind, value, minSpend, maxDiscount, startAt, endAt }) {
  return { id, code, kind, value, minSpend, maxDiscount, startAt, endAt };
}

/** Returns the card of each of `vouchers` that has uses left. */
export function buildVoucherCards(vouchers) {
  return vouchers.filter(({ used, totalUses }) => used < totalUses).map(buildVoucherCard);
}
