import {
  findDateRangeProblem,
  findEntryCountProblem,
  getDateRangeBounds,
  MAX_LEDGER_EXPORT_ENTRIES,
} from '@fyeka/domain/ledgerExport';
import { formatCode } from '@fyeka/domain/text';
import { getLocalDate, getLocalTime } from '@fyeka/domain/time';
import { BYTE_ORDER_MARK, formatCsvRows } from '../../core/csv.js';
import { countDocuments, getDocumentsById } from '../../core/documents.js';
import { listPage } from '../../core/paging.js';
import { throwIfProblem } from '../../core/refusal.js';

const PAGE_SIZE = 1000;
const HEADINGS = [
  'Date',
  'Time',
  'Entry',
  'Kind',
  'Order',
  'Store',
  'Account',
  'Owner',
  'Debit',
  'Credit',
];

function listLegRows(entry, storesById) {
  return entry.legs.map(({ account, ownerId, amount }) => [
    getLocalDate(entry.createdAt),
    getLocalTime(entry.createdAt),
    entry.id,
    entry.kind,
    entry.orderNumber && formatCode(entry.orderNumber),
    storesById[entry.storeId]?.name,
    account,
    ownerId,
    amount > 0 ? amount : null,
    amount < 0 ? -amount : null,
  ]);
}

async function checkEntryCount(entriesQuery) {
  const entryCount = await countDocuments(entriesQuery.limit(MAX_LEDGER_EXPORT_ENTRIES + 1));
  throwIfProblem(findEntryCountProblem(entryCount));
}

/** Returns one page of the ledger as CSV, a row per leg. The pages concatenate to the file. */
export async function exportLedger({ db }, { cursor, ...dateRange }) {
  throwIfProblem(findDateRangeProblem(dateRange));
  const { startAt, endAt } = getDateRangeBounds(dateRange);
  const entriesQuery = db
    .collection('ledger')
    .where('createdAt', '>=', startAt)
    .where('createdAt', '<', endAt);
  if (!cursor) await checkEntryCount(entriesQuery);

  const paging = { cursor, pageSize: PAGE_SIZE, direction: 'asc' };
  const page = await listPage(entriesQuery, paging);
  const storeIds = page.items.map((entry) => entry.storeId);
  const storesById = await getDocumentsById(db, 'stores', storeIds);

  const header = cursor ? '' : BYTE_ORDER_MARK + (await formatCsvRows([HEADINGS]));
  const rows = page.items.flatMap((entry) => listLegRows(entry, storesById));
  return { csv: header + (await formatCsvRows(rows)), cursor: page.cursor };
}
