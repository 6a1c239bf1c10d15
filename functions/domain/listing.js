import { MAX_LINE_QTY, MAX_NOTE_LENGTH, MAX_STOCK, MAX_UNIT_PRICE } from './limits.js';
import { sanitizeInput, truncateQueryKey } from './text.js';
import { findRangeProblem, findTextProblem } from './validation.js';

export const SELLING_UNITS = [
  'piece',
  'pair',
  'set',
  'dozen',
  'pack',
  'carton',
  'bale',
  'sack',
  'kilo',
  'litre',
];
export const MAX_TITLE_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 4000;
export const MAX_SKU_LENGTH = 60;
export const MAX_LISTING_PHOTOS = 6;
export const MAX_TIERS = 5;
export const MAX_VARIANTS = 50;
export const MAX_VARIANT_NAME_LENGTH = 40;
export const LOW_STOCK_THRESHOLD = 5;
export const LISTING_FILTERS = ['all', 'active', 'lowStock', 'hidden'];

const PRICE_RANGE = { min: 1, max: MAX_UNIT_PRICE };
const STOCK_RANGE = { min: 0, max: MAX_STOCK };

/** Returns the key by which titles, SKUs and variant names are compared. */
export function getMatchKey(text) {
  return sanitizeInput(text).toLowerCase().replace(/\s+/g, ' ');
}

/** Returns the match key of a title or SKU in the form that is stored and queried. */
export function getQueryKey(text) {
  return truncateQueryKey(getMatchKey(text));
}

export function isLowOnStock({ active, stock }) {
  return active && stock <= LOW_STOCK_THRESHOLD;
}

function findTierProblems({ retailPrice, wholesaleTiers }) {
  return wholesaleTiers.flatMap(({ minQty, unitPrice }, index) => {
    const previous = wholesaleTiers[index - 1] ?? { minQty: 1, unitPrice: retailPrice };
    const qtyField = `wholesaleTiers.${index}.minQty`;
    const priceField = `wholesaleTiers.${index}.unitPrice`;
    return [
      minQty <= previous.minQty
        ? { reason: 'tierQtyTooLow', field: qtyField, previousQty: previous.minQty }
        : findRangeProblem(qtyField, minQty, { min: 2, max: MAX_LINE_QTY }),
      unitPrice >= previous.unitPrice
        ? { reason: 'tierPriceTooHigh', field: priceField, previousPrice: previous.unitPrice }
        : findRangeProblem(priceField, unitPrice, PRICE_RANGE),
    ];
  });
}

function findVariantProblems(variants) {
  const nameKeys = variants.map(({ name }) => getMatchKey(name));
  return variants.flatMap(({ name, stock = 0 }, index) => {
    const field = `variants.${index}.name`;
    const isRepeated = nameKeys.indexOf(nameKeys[index]) < index;
    return [
      findTextProblem(field, name, { maxLength: MAX_VARIANT_NAME_LENGTH }) ??
        (isRepeated ? { reason: 'variantRepeated', field } : null),
      findRangeProblem(`variants.${index}.stock`, stock, STOCK_RANGE),
    ];
  });
}

/** Returns every problem of `listing`, for the form, the server and the importer. */
export function findListingProblems(listing) {
  const { title, description, sku, retailPrice, wholesaleOnly, wholesaleTiers } = listing;
  const lacksTier = wholesaleOnly && wholesaleTiers.length === 0;
  return [
    findTextProblem('title', title, { maxLength: MAX_TITLE_LENGTH }),
    findTextProblem('description', description, {
      maxLength: MAX_DESCRIPTION_LENGTH,
      isRequired: false,
    }),
    findTextProblem('sku', sku ?? '', { maxLength: MAX_SKU_LENGTH, isRequired: false }),
    findRangeProblem('retailPrice', retailPrice, PRICE_RANGE),
    ...findTierProblems(listing),
    lacksTier && { reason: 'wholesaleOnlyNeedsTier', field: 'wholesaleOnly' },
    findRangeProblem('stock', listing.stock ?? 0, STOCK_RANGE),
    ...findVariantProblems(listing.variants ?? []),
  ].filter(Boolean);
}

/** Checks adding `difference` to the stock of a product or variant. Held units cannot be removed. */
export function findStockChangeProblem(field, { stock, reserved }, difference) {
  if (stock + difference > MAX_STOCK) return { reason: 'stockTooHigh', field, max: MAX_STOCK };
  if (stock + difference >= reserved) return null;
  if (reserved === 0) return { reason: 'stockBelowZero', field, stock };
  return { reason: 'stockRemovalHeld', field, reserved, available: stock - reserved };
}

export function findHideReasonProblem(reason) {
  return findTextProblem('reason', reason, { maxLength: MAX_NOTE_LENGTH });
}
