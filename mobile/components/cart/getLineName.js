import { findVariant } from '@fyeka/domain/stock';
import { t } from 'i18next';

/** Returns the product's title, with the variant's name if the line has one. */
export function getLineName({ productId, variantId }, catalog) {
  const product = catalog.products[productId];
  if (!product) return t('cart.unknownProduct');
  const variant = findVariant(product, variantId);
  return variant ? `${product.title} (${variant.name})` : product.title;
}
