import { sumBy } from './collections.js';
import {
  findLiveFlashWindow,
  findNextTier,
  getFlashAllowance,
  getListPrice,
  getMinimumQty,
  getUnitPrice,
} from './pricing.js';
import { canBuyCampaign } from './slash.js';
import { findPurchaseBlocker, getAvailableStock } from './stock.js';

/**
 * The documents that price a cart, each indexed by id.
 * @typedef {object} CartCatalog
 * @property {object} products
 * @property {object} stores
 * @property {object} flashSales
 * @property {object} flashPurchasedQty Units that the buyer already has, by flash sale id.
 * @property {object} campaigns The buyer's slash campaigns.
 */

export function getLineId({ productId, variantId, slashId }) {
  return [productId, variantId, slashId].filter(Boolean).join('_');
}

/** Combines lines that have the same product, variant and slash, and gives each its id. */
export function mergeLines(lines) {
  const linesById = new Map();
  for (const { productId, variantId = null, slashId = null, qty } of lines) {
    const id = getLineId({ productId, variantId, slashId });
    const previousQty = linesById.get(id)?.qty ?? 0;
    linesById.set(id, { id, productId, variantId, slashId, qty: previousQty + qty });
  }
  return [...linesById.values()];
}

function priceSlashLine(line, { catalog, now }) {
  const product = catalog.products[line.productId];
  const campaign = catalog.campaigns[line.slashId];
  const matchesLine =
    campaign?.productId === line.productId && campaign.variantId === line.variantId;
  if (!matchesLine || !canBuyCampaign(campaign, now)) {
    return { problem: { reason: 'slashNotBuyable' } };
  }
  if (line.qty !== 1) return { problem: { reason: 'slashSingleUnit' } };
  return {
    // The seller may have lowered the retail price below the slashed price since.
    unitPrice: Math.min(campaign.currentPrice, product.retailPrice),
    priceSource: 'slash',
    sellerUnitPrice: Math.min(campaign.sellerPrice, product.retailPrice),
  };
}

function findQtyProblem(product, line, productQty) {
  const availableQty = getAvailableStock(product, line.variantId);
  if (availableQty <= 0) return { reason: 'soldOut' };
  if (line.qty > availableQty) return { reason: 'notEnoughStock', availableQty };
  const minQty = getMinimumQty(product);
  return productQty < minQty ? { reason: 'belowMinimumQty', minQty } : null;
}

function priceRegularLine(line, { catalog, now, allLines, pricedLines }) {
  const product = catalog.products[line.productId];
  const productLines = allLines.filter((other) => other.productId === product.id && !other.slashId);
  const productQty = sumBy(productLines, (other) => other.qty);

  const sale = catalog.flashSales[findLiveFlashWindow(product, now)?.id] ?? null;
  let flashAllowance = 0;
  if (sale) {
    const earlierLines = pricedLines.filter((other) => other.flashSaleId === sale.id);
    const earlierQty = sumBy(earlierLines, (other) => other.qty);
    flashAllowance = getFlashAllowance(sale, catalog.flashPurchasedQty[sale.id] ?? 0) - earlierQty;
  }

  const price = getUnitPrice({ product, qty: line.qty, productQty, sale, flashAllowance });
  const isFlash = price.priceSource === 'flash';
  const sellerPriceLists = isFlash ? [product, sale.sellerPrices] : [product];
  const nextTier = isFlash ? null : findNextTier(product, productQty);
  return {
    ...price,
    flashSaleId: isFlash ? sale.id : null,
    sellerUnitPrice: Math.min(
      ...sellerPriceLists.map((prices) => getListPrice(prices, productQty).unitPrice),
    ),
    nextTier: nextTier && { ...nextTier, missingQty: nextTier.minQty - productQty },
    problem: findQtyProblem(product, line, productQty),
  };
}

/**
 * Prices and validates each line. A line that cannot be ordered has a `problem`,
 * and a `unitPrice` of 0 if it has no price at all.
 * @param {{ lines: object[], catalog: CartCatalog, buyerId: string | null, now: number }} cart
 */
export function priceLines({ lines, catalog, buyerId, now }) {
  const allLines = mergeLines(lines);
  const pricedLines = [];
  for (const line of allLines) {
    const product = catalog.products[line.productId];
    const store = catalog.stores[product?.storeId];
    const blocker = findPurchaseBlocker({ product, store, variantId: line.variantId, buyerId });
    const priceLine = line.slashId ? priceSlashLine : priceRegularLine;
    const price = blocker
      ? { problem: { reason: blocker } }
      : priceLine(line, { catalog, now, allLines, pricedLines });
    pricedLines.push({
      ...line,
      storeId: store?.id ?? null,
      unitPrice: 0,
      priceSource: 'retail',
      flashSaleId: null,
      exceededFlashAllowance: null,
      nextTier: null,
      problem: null,
      ...price,
    });
  }
  return pricedLines;
}
