import { isDeepStrictEqual } from 'node:util';
import { findListingProblems } from '@fyeka/domain/listing';
import { TIER_FIELDS } from '@fyeka/domain/listingImport';
import { HttpsError } from 'firebase-functions/https';
import { generateId } from '../../core/ids.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { getProductDefaults } from '../listings/productRecord.js';
import { findSaleConflict } from '../listings/saleConflict.js';
import { matchEntry } from './matchEntries.js';
import { mergeListing } from './mergeListing.js';
import { hasStockDifference, mergeStock } from './mergeStock.js';
import { getCellExcerpt } from './parseCell.js';

/**
 * What importing one entry does.
 * @typedef {object} EntryPlan
 * @property {'created' | 'updated' | 'unchanged' | 'rejected'} outcome
 * @property {object[]} [problems] Of a rejected entry, which has no other property.
 * @property {number} row
 * @property {object} previousProduct
 * @property {object} product
 * @property {string[]} changedFields
 * @property {boolean} keepsStock The file has other stock, and the seller did not ask for it.
 */

const IMPORTED_PRODUCT_FIELDS = [
  'title',
  'sku',
  'categoryId',
  'unit',
  'retailPrice',
  'wholesaleTiers',
  'wholesaleOnly',
  'stock',
  'variants',
  'description',
];

/** Converts a field of `findListingProblems`, such as 'wholesaleTiers.0.minQty', to an import field. */
function getImportField(listingField) {
  const [name, index, key] = listingField.split('.');
  if (name === 'wholesaleTiers') return TIER_FIELDS[index][key];
  return name === 'variants' ? 'variant' : name;
}

function addCell(problem, values) {
  if (!problem.field) return problem;
  const field = getImportField(problem.field);
  return { ...problem, field, value: getCellExcerpt(values[field] ?? '') };
}

function rejectEntry({ rows, values }, listingProblems) {
  const problems = rows.flatMap((row) =>
    listingProblems.map((problem) => ({ ...addCell(problem, values), row })),
  );
  return { outcome: 'rejected', problems };
}

async function planEntry(reader, job, { entry, listing, storedProduct }) {
  const isNew = !storedProduct;
  const previousProduct = storedProduct ?? {
    ...getProductDefaults(job.storeId, reader.now),
    id: generateId(),
  };
  const hasOtherStock = hasStockDifference(previousProduct, entry);
  const replacesStock = hasOtherStock && (isNew || job.updateStock);
  // The file's figure was counted before this sale, and would put the sold units back.
  if (replacesStock && !isNew && storedProduct.soldCount !== listing.soldCount) {
    throw createRefusal('importSoldMeanwhile', { field: 'stock' });
  }

  const product = {
    ...mergeListing(previousProduct, entry.values, job),
    ...mergeStock(previousProduct, entry, { replacesStock }),
  };
  const problems = findListingProblems(product);
  if (problems.length > 0) return rejectEntry(entry, problems);

  const changedFields = IMPORTED_PRODUCT_FIELDS.filter(
    (field) => !isDeepStrictEqual(product[field], previousProduct[field]),
  );
  const keepsStock = hasOtherStock && !replacesStock;
  const plan = { row: entry.rows[0], previousProduct, product, changedFields, keepsStock };
  if (changedFields.length === 0) return { ...plan, outcome: 'unchanged' };
  throwIfProblem(await findSaleConflict(reader, product));
  return { ...plan, outcome: isNew ? 'created' : 'updated' };
}

async function planOrRejectEntry(reader, job, match) {
  try {
    return await planEntry(reader, job, match);
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return rejectEntry(match.entry, [error.details]);
  }
}

/**
 * Returns an EntryPlan for each of `entries`, and writes nothing.
 * @param {{ now: number, getAll: Function }} reader A transaction, or plain reads for a preview.
 */
export function planBatch(reader, job, { entries, index }) {
  const lookups = { findListings: index.findListings, findEntries: job.findEntries };

  async function planMatchedEntry(entry) {
    const { listing, problem } = matchEntry(entry, lookups);
    if (problem) return rejectEntry(entry, [problem]);
    const plan = await planOrRejectEntry(reader, job, { entry, listing, storedProduct: listing });
    if (job.dryRun || !listing || plan.outcome === 'unchanged') return plan;

    // The index's copy can be stale, so a change is planned again on the locked document.
    const [storedProduct] = await reader.getAll([`products/${listing.id}`]);
    return planOrRejectEntry(reader, job, { entry, listing, storedProduct });
  }
  return Promise.all(entries.map(planMatchedEntry));
}
