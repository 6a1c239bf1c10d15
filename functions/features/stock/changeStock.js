import { applyStockDelta } from '@fyeka/domain/stock';

/** Adds `delta.stock`, `delta.reserved` and `delta.soldCount` to a product and its variant. */
export async function changeStock(transaction, { productId, variantId }, delta) {
  const path = `products/${productId}`;
  const product = await transaction.get(path);
  transaction.update(path, {
    ...applyStockDelta(product, variantId, delta),
    soldCount: product.soldCount + (delta.soldCount ?? 0),
  });
}
