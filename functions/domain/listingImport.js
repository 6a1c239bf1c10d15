import { MAX_TIERS } from './listing.js';

const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * MEGABYTE;
export const MAX_UNPACKED_MEGABYTES = 40;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * MEGABYTE;
/** Previews count too. */
export const MAX_IMPORTS_PER_HOUR = 120;
export const IMPORT_TIMEOUT_SECONDS = 300;

/** The import fields of each wholesale tier, by the tier's index. */
export const TIER_FIELDS = Array.from({ length: MAX_TIERS }, (_, index) => ({
  minQty: `tier${index + 1}Qty`,
  unitPrice: `tier${index + 1}Price`,
}));

/** The fields that a column can hold, in the order of an export's columns. */
export const IMPORT_FIELDS = [
  'sku',
  'title',
  'variant',
  'category',
  'unit',
  'retailPrice',
  'stock',
  ...TIER_FIELDS.flatMap(({ minQty, unitPrice }) => [minQty, unitPrice]),
  'wholesaleOnly',
  'description',
  'productId',
];

export function findFileSizeProblem(byteCount) {
  if (byteCount <= MAX_IMPORT_BYTES) return null;
  return { reason: 'importFileTooLarge', maxMegabytes: MAX_IMPORT_MEGABYTES };
}
