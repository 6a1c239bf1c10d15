import { sumBy } from '@fyeka/domain/collections';
import { getMatchKey, MAX_VARIANTS } from '@fyeka/domain/listing';
import { createRefusal } from '../../core/refusal.js';
import { applyVariantEdit } from '../listings/variantStock.js';

function findByName(variants, { name }) {
  return variants.find((variant) => getMatchKey(variant.name) === getMatchKey(name));
}

/** Returns a product or variant with `stock`, unless that is undefined. */
function setStock(holder, stock = holder.stock) {
  if (stock < holder.reserved) {
    throw createRefusal('importStockBelowHeld', { field: 'stock', reserved: holder.reserved });
  }
  return { ...holder, stock };
}

function replaceStoredStock(product, entry) {
  if (product.variants.length === 0) {
    // The first variants replace the product's own stock.
    return setStock(product, entry.variants.length > 0 ? product.reserved : entry.values.stock);
  }
  if (entry.variants.length === 0)
    throw createRefusal('importStockNeedsVariant', { field: 'stock' });
  const variants = product.variants.map((variant) =>
    setStock(variant, findByName(entry.variants, variant)?.stock),
  );
  return { ...product, variants, stock: sumBy(variants, ({ stock }) => stock) };
}

/** Returns whether `entry` gives a stock figure that `product` does not have. */
export function hasStockDifference(product, { values, variants }) {
  if (variants.length === 0) return 'stock' in values && values.stock !== product.stock;
  const countedVariants = variants.filter(({ stock }) => stock !== undefined);
  if (countedVariants.length === 0) return false;
  if (product.variants.length === 0)
    return sumBy(countedVariants, ({ stock }) => stock) !== product.stock;
  return countedVariants.some(
    (variant) => variant.stock !== (findByName(product.variants, variant)?.stock ?? 0),
  );
}

/**
 * Returns the `variants` and `stock` of `product` after `entry`, or refuses. Variants that the file
 * leaves out stay. Without `replacesStock`, the total stock does not change.
 */
export function mergeStock(product, entry, { replacesStock }) {
  const baseProduct = replacesStock ? replaceStoredStock(product, entry) : product;
  const dividesStock = product.variants.length === 0 && product.stock > 0;
  const addedVariants = entry.variants
    .filter((variant) => !findByName(product.variants, variant))
    .map(({ name, stock }) => ({ name, stock: replacesStock || dividesStock ? stock : 0 }));

  const variants = [...baseProduct.variants, ...addedVariants];
  if (variants.length > MAX_VARIANTS)
    throw createRefusal('importTooManyVariants', { limit: MAX_VARIANTS });
  return applyVariantEdit(baseProduct, variants);
}
