import { MAX_LINE_QTY, MAX_STOCK, MAX_UNIT_PRICE } from './limits.js';
import { getListPrice, getMinimumQty } from './pricing.js';
import { findSalePriceProblem } from './salePrice.js';
import { findRangeProblem } from './validation.js';

export const SUGGESTED_LIMIT_PER_BUYER = 5;

/** Returns the unit price of the smallest order: retail, or the first tier if wholesale only. */
export function getRegularPrice(product) {
  return getListPrice(product, getMinimumQty(product)).unitPrice;
}

/** Checks the fields of `sale` that do not depend on its product or schedule. */
export function findFlashSaleProblems({ salePrice, qtyLimit, limitPerBuyer }) {
  return [
    findRangeProblem('salePrice', salePrice, { min: 1, max: MAX_UNIT_PRICE }),
    findRangeProblem('qtyLimit', qtyLimit, { min: 1, max: MAX_STOCK }),
    findRangeProblem('limitPerBuyer', limitPerBuyer ?? 1, { min: 1, max: MAX_LINE_QTY }),
  ].filter(Boolean);
}

/** Returns a problem unless `sale` lowers the price of an order that `product` accepts. */
export function findSaleProductProblem(product, sale) {
  const regularPrice = getRegularPrice(product);
  if (sale.salePrice >= regularPrice) {
    return { reason: 'saleNotBelowRetail', field: 'salePrice', retailPrice: regularPrice };
  }
  const minQty = getMinimumQty(product);
  const field = ['qtyLimit', 'limitPerBuyer'].find((name) => (sale[name] ?? Infinity) < minQty);
  if (field) return { reason: 'saleBelowMinimumQty', field, minQty };
  return findSalePriceProblem(product, sale);
}

/** Returns the platform's subsidy if every unit of one window of `sale` sells. */
export function getMaxSaleCost(product, { salePrice, qtyLimit }) {
  return (getRegularPrice(product) - salePrice) * qtyLimit;
}

/** Rounds down, so that a badge never overstates the saving. */
export function getDiscountPercent({ regularPrice, salePrice }) {
  return Math.floor(((regularPrice - salePrice) * 100) / regularPrice);
}

/** Returns the one of `sales` that has the largest discount, or null. */
export function findTopSale(sales) {
  const compareDiscounts = (first, second) =>
    getDiscountPercent(second) - getDiscountPercent(first);
  return [...sales].sort(compareDiscounts)[0] ?? null;
}
