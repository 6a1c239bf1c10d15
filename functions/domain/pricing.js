/** Returns the seller's own unit price for `qty` units: the highest tier reached, or retail. */
export function getListPrice({ retailPrice, wholesaleTiers }, qty) {
  const tier = wholesaleTiers.filter(({ minQty }) => minQty <= qty).pop();
  return tier
    ? { unitPrice: tier.unitPrice, priceSource: 'wholesale' }
    : { unitPrice: retailPrice, priceSource: 'retail' };
}

export function findNextTier({ wholesaleTiers }, qty) {
  return wholesaleTiers.find(({ minQty }) => minQty > qty) ?? null;
}

export function getMinimumQty(product) {
  return product.wholesaleOnly ? product.wholesaleTiers[0].minQty : 1;
}

/** Returns the entry of `product.flashWindows` that contains `now`, or null. */
export function findLiveFlashWindow(product, now) {
  return product.flashWindows.find(({ startAt, endAt }) => startAt <= now && now < endAt) ?? null;
}

/** Returns how many units a buyer who has already bought `purchasedQty` can get in `sale`. */
export function getFlashAllowance(sale, purchasedQty) {
  const buyerAllowance = (sale.limitPerBuyer ?? Infinity) - purchasedQty;
  return Math.max(0, Math.min(sale.qtyLimit - sale.qtySold, buyerAllowance));
}

/**
 * Prices a line that has no slash: flash, then wholesale, then retail.
 * @param {object} options
 * @param {number} options.qty Units on this line.
 * @param {number} options.productQty Units across all variants of the product; selects the tier.
 * @param {object | null} options.sale The live flash sale.
 * @param {number} options.flashAllowance Units that the buyer can still get at the sale price.
 */
export function getUnitPrice({ product, qty, productQty, sale, flashAllowance }) {
  const listPrice = getListPrice(product, productQty);
  // A sale never raises a price.
  if (!sale || sale.salePrice >= listPrice.unitPrice) return listPrice;
  // A flash price covers a whole line or none of it.
  if (qty > flashAllowance) return { ...listPrice, exceededFlashAllowance: flashAllowance };
  return { unitPrice: sale.salePrice, priceSource: 'flash' };
}

/** Prices the smallest order of `product`. `sale` is its live flash sale, or null. */
export function getStartingPrice(product, sale, flashPurchasedQty = 0) {
  const qty = getMinimumQty(product);
  const flashAllowance = sale ? getFlashAllowance(sale, flashPurchasedQty) : 0;
  return getUnitPrice({ product, qty, productQty: qty, sale, flashAllowance });
}

/** Returns the times at which a flash sale of `product` starts or ends. */
export function getFlashBoundaries(product) {
  return product.flashWindows.flatMap(({ startAt, endAt }) => [startAt, endAt]);
}

/** Returns `{ minQty, maxQty, unitPrice }` for each price that can be paid; the last has no `maxQty`. */
export function listPriceRanges({ retailPrice, wholesaleTiers, wholesaleOnly }) {
  const retailTiers = wholesaleOnly ? [] : [{ minQty: 1, unitPrice: retailPrice }];
  const tiers = [...retailTiers, ...wholesaleTiers];
  return tiers.map((tier, index) => {
    const nextTier = tiers[index + 1];
    return { ...tier, maxQty: nextTier ? nextTier.minQty - 1 : null };
  });
}
