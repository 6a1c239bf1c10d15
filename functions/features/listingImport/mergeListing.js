import { TIER_FIELDS } from '@fyeka/domain/listingImport';
import { createRefusal } from '../../core/refusal.js';
import { joinLines, normalizeCell } from './rows.js';

/** Keeps stored text that differs from the cell only by what reading a cell normalizes. */
function mergeText(storedText, text) {
  const storedCell = normalizeCell(storedText);
  return [undefined, storedCell, joinLines(storedCell)].includes(text) ? storedText : text;
}

function mergeTiers(storedTiers, values) {
  const tiers = TIER_FIELDS.map((fields, index) => ({
    minQty: values[fields.minQty] ?? storedTiers[index]?.minQty,
    unitPrice: values[fields.unitPrice] ?? storedTiers[index]?.unitPrice,
  }));
  const lastIndex = tiers.findLastIndex(
    ({ minQty, unitPrice }) => (minQty ?? unitPrice) !== undefined,
  );
  const usedTiers = tiers.slice(0, lastIndex + 1);

  for (const [index, tier] of usedTiers.entries()) {
    const missingKey = Object.keys(tier).find((key) => tier[key] === undefined);
    if (missingKey)
      throw createRefusal('importTierIncomplete', { field: TIER_FIELDS[index][missingKey] });
  }
  return usedTiers;
}

function mergeCategory(storedId, label, { findCategoryIds, defaultCategoryId }) {
  const matchingIds = label ? findCategoryIds(label) : [];
  if (matchingIds.includes(storedId)) return storedId;
  if (matchingIds.length === 1) return matchingIds[0];

  const field = 'category';
  if (matchingIds.length > 1) throw createRefusal('importCategoryAmbiguous', { field });
  if (label && !defaultCategoryId) throw createRefusal('importCategoryUnknown', { field });
  if (!storedId && !defaultCategoryId) throw createRefusal('importCategoryMissing', { field });
  return storedId ?? defaultCategoryId;
}

/** Returns `product` with an entry's `values`, or refuses. A missing value keeps the stored one. */
export function mergeListing(product, values, categoryOptions) {
  const missingField = ['title', 'retailPrice'].find(
    (field) => !(field in values || field in product),
  );
  if (missingField) throw createRefusal('required', { field: missingField });
  return {
    ...product,
    title: mergeText(product.title, values.title),
    sku: mergeText(product.sku, values.sku),
    description: mergeText(product.description, values.description),
    unit: values.unit ?? product.unit,
    retailPrice: values.retailPrice ?? product.retailPrice,
    wholesaleOnly: values.wholesaleOnly ?? product.wholesaleOnly,
    wholesaleTiers: mergeTiers(product.wholesaleTiers, values),
    categoryId: mergeCategory(product.categoryId, values.category, categoryOptions),
  };
}
