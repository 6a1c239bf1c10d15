import { findNextTier, getListPrice, getMinimumQty, getStartingPrice } from './pricing.js';
import { getAvailableStock } from './stock.js';

/**
 * What a list shows of a product. A field that does not apply is omitted, to save data.
 * @typedef {object} ProductCard
 * @property {string} id
 * @property {string} title
 * @property {string} categoryId
 * @property {string | null} image
 * @property {number} price The unit price of the smallest quantity that can be bought.
 * @property {{ regularPrice: number, endAt: number }} [flash] Set if `price` is a flash price.
 * @property {{ minQty: number, unitPrice: number }} [tier] The first wholesale tier.
 * @property {number} [minQty] The minimum of a wholesale-only product.
 * @property {string} [unit] The selling unit, unless it is a piece.
 * @property {number} [ratingAvg]
 * @property {number} [ratingCount]
 * @property {true} [isSoldOut]
 */

export function roundRating(ratingAvg) {
  return Math.round(ratingAvg * 10) / 10;
}

/** @returns {ProductCard} */
export function createProductCard(product, sale) {
  const { id, title, categoryId, unit, ratingAvg, ratingCount, wholesaleOnly } = product;
  const { unitPrice, priceSource } = getStartingPrice(product, sale);
  const minQty = getMinimumQty(product);
  const tier = findNextTier(product, minQty);

  const card = { id, title, categoryId, image: product.images[0] ?? null, price: unitPrice };
  if (priceSource === 'flash') {
    card.flash = { regularPrice: getListPrice(product, minQty).unitPrice, endAt: sale.endAt };
  }
  if (wholesaleOnly) card.minQty = minQty;
  else if (tier) card.tier = tier;
  if (unit !== 'piece') card.unit = unit;
  if (ratingCount > 0) Object.assign(card, { ratingAvg: roundRating(ratingAvg), ratingCount });
  if (getAvailableStock(product) < minQty) card.isSoldOut = true;
  return card;
}
