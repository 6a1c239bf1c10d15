import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@fyeka/domain/listingImport';
import { listPage } from '../../core/paging.js';

const PAGE_SIZE = 1000;
// Leaves room for the header and for CSV quoting.
const MAX_PART_BYTES = 0.8 * MAX_IMPORT_BYTES;

/**
 * Returns the `rows` of the documents of `query` after `cursor`, newest first, up to what one import
 * accepts. The returned `cursor` is null for the last part; `nameSuffix` numbers a part's file.
 */
export async function readExportPart(query, { cursor, buildRows }) {
  const part = cursor?.part ?? 1;
  const rows = [];
  let byteCount = 0;
  let after = cursor?.after;
  let page;

  do {
    page = await listPage(query, { cursor: after, pageSize: PAGE_SIZE });
    for (const document of page.items) {
      const documentRows = buildRows(document);
      byteCount += Buffer.byteLength(JSON.stringify(documentRows));
      if (rows.length + documentRows.length > MAX_IMPORT_ROWS || byteCount > MAX_PART_BYTES) {
        return { rows, cursor: { part: part + 1, after }, nameSuffix: `-${part}` };
      }
      rows.push(...documentRows);
      after = [document.createdAt, document.id];
    }
  } while (page.cursor);
  return { rows, cursor: null, nameSuffix: part > 1 ? `-${part}` : '' };
}
