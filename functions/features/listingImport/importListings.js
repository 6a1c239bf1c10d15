import { MAX_IMPORTS_PER_HOUR } from '@fyeka/domain/listingImport';
import { HOUR_MS } from '@fyeka/domain/time';
import { commitRateLimitUse } from '../../core/rateLimit.js';
import { createRefusal } from '../../core/refusal.js';
import { listCategories } from '../categories/listCategories.js';
import { buildReport } from './buildReport.js';
import { createCategoryLookup } from './categoryNames.js';
import { groupRows } from './groupRows.js';
import { matchColumns } from './matchColumns.js';
import { createKeyLookup, getEntryKeys } from './matchEntries.js';
import { parseRow } from './parseRow.js';
import { previewEntries, saveEntries } from './processEntries.js';
import { readTable } from './readTable.js';

function countImport(context) {
  const key = `importListings:${context.caller.storeId}`;
  return commitRateLimitUse(context, { key, limit: MAX_IMPORTS_PER_HOUR, windowMs: HOUR_MS });
}

async function parseFile(input) {
  const table = await readTable(input);
  const { matches, layout } = matchColumns(table, input.columns);
  const parsedRows = table.rows.map((row) => parseRow(row, { header: table.header, matches }));
  return { layout, ...groupRows(parsedRows) };
}

/** Creates and updates the caller's listings from a spreadsheet. `dryRun` only reports. */
export async function importListings(context, input) {
  const [categories] = await Promise.all([listCategories(context.db), countImport(context)]);
  if (input.categoryId && !categories.some(({ id }) => id === input.categoryId)) {
    throw createRefusal('categoryUnknown', { field: 'categoryId' });
  }

  const { layout, entries, problems } = await parseFile(input);
  const job = {
    storeId: context.caller.storeId,
    requestId: input.requestId ?? null,
    entries,
    findEntries: createKeyLookup(entries.map(getEntryKeys)),
    findCategoryIds: createCategoryLookup(categories),
    defaultCategoryId: input.categoryId,
    updateStock: input.updateStock,
    dryRun: input.dryRun,
  };
  const processEntries = input.dryRun ? previewEntries : saveEntries;
  return { ...buildReport(await processEntries(context, job), problems), layout };
}
