export function findVariant(product, variantId) {
  return product.variants.find((variant) => variant.id === variantId) ?? null;
}

/** Returns the variant, or the product without variants, that counts a line's stock; or null. */
export function findStockHolder(product, variantId) {
  if (variantId) return findVariant(product, variantId);
  return product.variants.length === 0 ? product : null;
}

/** Returns the units not held by an order or a slash: of one variant, or of the whole product. */
export function getAvailableStock(product, variantId = null) {
  const holder = variantId ? findVariant(product, variantId) : product;
  return holder ? holder.stock - holder.reserved : 0;
}

/**
 * Returns the product fields after adding `delta.stock` and `delta.reserved`.
 * A product's own figures are always the sums over its variants.
 */
export function applyStockDelta(product, variantId, { stock = 0, reserved = 0 }) {
  // The seller may have removed the variant, or added variants, since the units were sold.
  if (!findStockHolder(product, variantId)) return {};

  const addDelta = (holder) => ({
    stock: holder.stock + stock,
    reserved: holder.reserved + reserved,
  });
  return {
    ...addDelta(product),
    variants: product.variants.map((variant) =>
      variant.id === variantId ? { ...variant, ...addDelta(variant) } : variant,
    ),
  };
}

/** Returns the reason why `buyerId` cannot buy this product and variant at all, or null. */
export function findPurchaseBlocker({ product, store, variantId, buyerId }) {
  if (!product?.active || store?.status !== 'active') return 'productUnavailable';
  if (store.ownerId === buyerId) return 'ownStore';
  if (variantId && !findVariant(product, variantId)) return 'productUnavailable';
  if (!variantId && product.variants.length > 0) return 'variantRequired';
  return null;
}
