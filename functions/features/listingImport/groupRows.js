import { getMatchKey, MAX_VARIANTS } from '@fyeka/domain/listing';
import { getCellExcerpt } from './parseCell.js';

/**
 * What a file says about one listing: one row, or one row per variant.
 * @typedef {object} ImportEntry
 * @property {number[]} rows
 * @property {object} values The listing's non-empty cells, by import field.
 * @property {{ name: string, stock?: number }[]} variants
 */

const REPEAT_REASONS = {
  productId: 'importIdRepeated',
  sku: 'importSkuRepeated',
  title: 'importTitleRepeated',
};

function getIdentityKey(values, field) {
  return `${field}:${getMatchKey(values[field])}`;
}

/** Returns the earlier row that names the same listing as `values`, and the `field` that they share. */
function findFirstOccurrence(occurrences, values) {
  const fields = values.productId || values.sku ? ['productId', 'sku'] : ['title'];
  const field = fields.find(
    (name) => values[name] && occurrences.has(getIdentityKey(values, name)),
  );
  return field ? { field, ...occurrences.get(getIdentityKey(values, field)) } : null;
}

function recordOccurrence(occurrences, { row, values }, entry) {
  const fields = ['productId', values.sku ? 'sku' : 'title'].filter((field) => values[field]);
  for (const field of fields) {
    occurrences.set(getIdentityKey(values, field), { row, isVariant: 'variant' in values, entry });
  }
}

/** A listing may have a second row only for another variant, with no conflicting cell. */
function findRepeatProblem({ field, row: otherRow, isVariant, entry }, values) {
  const { variant, stock, ...listingValues } = values;
  const describeCell = (name) => ({ field: name, value: getCellExcerpt(values[name]), otherRow });
  if (!isVariant || !variant) return { reason: REPEAT_REASONS[field], ...describeCell(field) };
  if (entry.variants.length === MAX_VARIANTS)
    return { reason: 'importTooManyVariants', limit: MAX_VARIANTS };
  if (entry.variants.some(({ name }) => getMatchKey(name) === getMatchKey(variant))) {
    return { reason: 'variantRepeated', ...describeCell('variant') };
  }
  const conflictingField = Object.keys(listingValues).find(
    (name) =>
      name in entry.values &&
      getMatchKey(String(entry.values[name])) !== getMatchKey(String(values[name])),
  );
  return conflictingField
    ? { reason: 'importVariantConflict', ...describeCell(conflictingField) }
    : null;
}

function addRow(entry, { row, values }) {
  const { variant, stock, ...listingValues } = values;
  entry.rows.push(row);
  entry.values = variant ? { ...listingValues, ...entry.values } : values;
  if (variant) entry.variants.push({ name: variant, stock });
}

/** Groups the valid `parsedRows` into ImportEntries, and returns the `problems` of the others. */
export function groupRows(parsedRows) {
  const occurrences = new Map();
  const entries = new Set();
  const problems = [];

  for (const parsedRow of parsedRows) {
    const firstOccurrence = findFirstOccurrence(occurrences, parsedRow.values);
    const entry = firstOccurrence?.entry ?? { rows: [], values: {}, variants: [] };
    if (!firstOccurrence) recordOccurrence(occurrences, parsedRow, entry);

    const repeatProblem = firstOccurrence && findRepeatProblem(firstOccurrence, parsedRow.values);
    if (repeatProblem) problems.push({ ...repeatProblem, row: parsedRow.row });
    problems.push(...parsedRow.problems);
    if (repeatProblem || parsedRow.problems.length > 0) continue;
    addRow(entry, parsedRow);
    entries.add(entry);
  }
  return { entries: [...entries], problems };
}
