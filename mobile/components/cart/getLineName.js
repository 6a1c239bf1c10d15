import { findVariant } from '@fyeka/domain/stock';
import { t } from 'i18next';

import { formatLineTitle } from '../../lib/orderText';

/** Returns the product's title, with the variant's name if the line has one. */
export function getLineName({ productId, variantId }, catalog) {
  const product = catalog.products[productId];
  if (!product) return t('cart.unknownProduct');
  const variantName = findVariant(product, variantId)?.name;
  return formatLineTitle({ title: product.title, variantName });
}
