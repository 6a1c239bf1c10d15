import { sumBy } from '@fyeka/domain/collections';
import { findVariant } from '@fyeka/domain/stock';
import { generateId } from '../../core/ids.js';
import { createRefusal } from '../../core/refusal.js';

const VARIANT_ID_LENGTH = 8;
const field = 'variants';

function buildVariant(product, { id, name, stock = 0 }) {
  if (!id) return { id: generateId(VARIANT_ID_LENGTH), name, stock, reserved: 0 };
  const storedVariant = findVariant(product, id);
  if (!storedVariant) throw createRefusal('invalidInput', { field });
  return { ...storedVariant, name };
}

/**
 * Returns the `variants` and `stock` of `product` after an edit. An edit never loses stock: a stored
 * variant keeps its figure, only an empty one can go, and the first variants divide the stock.
 */
export function applyVariantEdit(product, variantInputs) {
  const variants = variantInputs.map((variantInput) => buildVariant(product, variantInput));
  const variantIds = new Set(variants.map(({ id }) => id));
  if (variantIds.size < variants.length) throw createRefusal('invalidInput', { field });

  const removedVariant = product.variants.find(({ id, stock }) => stock > 0 && !variantIds.has(id));
  if (removedVariant) throw createRefusal('variantHasStock', { field, name: removedVariant.name });
  if (variants.length === 0) return { variants, stock: product.stock };

  const stock = sumBy(variants, (variant) => variant.stock);
  if (product.variants.length === 0 && product.stock > 0) {
    if (product.reserved > 0) throw createRefusal('variantsWhileHeld', { field });
    if (stock !== product.stock) {
      throw createRefusal('variantStockMismatch', { field, stock: product.stock });
    }
  }
  return { variants, stock };
}
