import { MAX_UNIT_PRICE } from './limits.js';
import { getNextCutAmount } from './slash.js';
import { getAvailableStock } from './stock.js';
import { findRangeProblem } from './validation.js';

export const MAX_HELPERS = 50;
const MAX_SLASH_QUOTA = 100_000;

/** A gap of `helpersNeeded` squared keeps rounded cuts from reaching the floor early. */
function getMaxFloorPrice(startPrice, helpersNeeded) {
  return startPrice - helpersNeeded ** 2;
}

export function findSlashRuleProblems({ productId, floorPrice, helpersNeeded, quota }) {
  return [
    productId ? null : { reason: 'required', field: 'productId' },
    findRangeProblem('floorPrice', floorPrice, { min: 1, max: MAX_UNIT_PRICE }),
    findRangeProblem('helpersNeeded', helpersNeeded, { min: 1, max: MAX_HELPERS }),
    findRangeProblem('quota', quota, { min: 1, max: MAX_SLASH_QUOTA }),
  ].filter(Boolean);
}

/** Returns why a well-formed `rule` cannot be saved for `product`, or null. */
export function findRuleProductProblem(product, { floorPrice, helpersNeeded, quota, quotaUsed }) {
  const { retailPrice } = product;
  if (!product.active) return { reason: 'slashListingHidden', field: 'productId' };
  if (product.wholesaleOnly) return { reason: 'slashWholesaleOnly', field: 'productId' };
  const maxFloorPrice = getMaxFloorPrice(retailPrice, helpersNeeded);
  if (maxFloorPrice < 1) return { reason: 'slashTooManyHelpers', field: 'helpersNeeded' };
  if (floorPrice > maxFloorPrice) {
    return { reason: 'slashFloorTooHigh', field: 'floorPrice', retailPrice, maxFloorPrice };
  }
  return quota < quotaUsed ? { reason: 'slashQuotaBelowUsed', field: 'quota', quotaUsed } : null;
}

/**
 * Returns the fields that a new campaign copies. A price rise after the rule was saved is ignored,
 * so that it inflates neither the discount shown nor what the platform pays the seller.
 */
export function getCampaignTerms(product, { floorPrice, helpersNeeded, sellerPrice }) {
  const startPrice = Math.min(product.retailPrice, sellerPrice);
  return {
    startPrice,
    currentPrice: startPrice,
    sellerPrice: startPrice,
    floorPrice,
    helpersNeeded,
    cutCount: 0,
  };
}

/**
 * Returns 'open' if a campaign can start under `rule`, or else the cause.
 * @returns {'open' | 'stopped' | 'unlisted' | 'wholesaleOnly' | 'priceTooLow' | 'quotaUsed' | 'soldOut'}
 */
export function getOfferStatus(product, rule) {
  if (!rule?.active) return 'stopped';
  if (!product.active) return 'unlisted';
  if (product.wholesaleOnly) return 'wholesaleOnly';
  const { startPrice } = getCampaignTerms(product, rule);
  if (rule.floorPrice > getMaxFloorPrice(startPrice, rule.helpersNeeded)) return 'priceTooLow';
  if (rule.quotaUsed >= rule.quota) return 'quotaUsed';
  return getAvailableStock(product) > 0 ? 'open' : 'soldOut';
}

/** Returns each helper's cut, and the platform's cost if every unused unit sells at the floor. */
export function estimateRuleCost(product, rule) {
  const terms = getCampaignTerms(product, { ...rule, sellerPrice: product.retailPrice });
  const unitCost = terms.startPrice - terms.floorPrice;
  return {
    cutAmount: getNextCutAmount(terms),
    unitCost,
    maxCost: unitCost * (rule.quota - rule.quotaUsed),
  };
}
