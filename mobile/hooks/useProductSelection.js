import { sumBy } from '@fyeka/domain/collections';
import { MAX_LINE_QTY } from '@fyeka/domain/limits';
import {
  findLiveFlashWindow,
  getFlashBoundaries,
  getMinimumQty,
  getStartingPrice,
  listPriceRanges,
} from '@fyeka/domain/pricing';
import { quoteCart } from '@fyeka/domain/quote';
import { getAvailableStock } from '@fyeka/domain/stock';
import { useState } from 'react';

import { toCartCatalog } from '../lib/productPage';
import { useServerTime } from './useServerTime';

/** Returns `{ variantId, name, qty, minQty, maxQty }` for each variant, or one for the product. */
function listOptions(product, chosenQuantities) {
  const hasVariants = product.variants.length > 0;
  const variants = hasVariants ? product.variants : [{ id: null, name: product.title }];
  const minQty = hasVariants ? 0 : getMinimumQty(product);
  return variants.map(({ id: variantId, name }) => {
    const maxQty = Math.min(getAvailableStock(product, variantId), MAX_LINE_QTY);
    const qty = Math.max(minQty, Math.min(chosenQuantities.get(variantId) ?? 0, maxQty));
    return { variantId, name, qty, minQty, maxQty };
  });
}

/** The quantities chosen on a product `page`, priced as the cart will price them; null without one. */
export function useProductSelection(page) {
  const [chosenQuantities, setChosenQuantities] = useState(new Map());
  const now = useServerTime(page ? getFlashBoundaries(page.product) : []);
  if (!page) return null;

  const { product, flashSales, flashPurchasedQty } = page;
  const saleId = findLiveFlashWindow(product, now)?.id;
  const options = listOptions(product, chosenQuantities);
  const lines = options
    .filter(({ qty }) => qty > 0)
    .map(({ variantId, qty }) => ({ productId: product.id, variantId, qty }));
  // Priced for a guest, so that the store's owner sees the prices too.
  const quote = quoteCart({ lines, catalog: toCartCatalog(page), buyerId: null, now });
  const totalQty = sumBy(lines, ({ qty }) => qty);
  // Nobody can pay the retail price of a wholesale-only product, so it is no basis for a saving.
  const basePrice = listPriceRanges(product)[0].unitPrice;

  return {
    now,
    options,
    lines,
    quote,
    totalQty,
    price:
      quote.lines[0] ?? getStartingPrice(product, flashSales[saleId], flashPurchasedQty[saleId]),
    basePrice,
    saving: basePrice * totalQty - quote.subtotal,
    isSoldOut: getAvailableStock(product) < getMinimumQty(product),
    setQty: (variantId, qty) =>
      setChosenQuantities((current) => new Map(current).set(variantId, qty)),
  };
}
