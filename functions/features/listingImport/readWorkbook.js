import { MAX_UNPACKED_BYTES, MAX_UNPACKED_MEGABYTES } from '@fyeka/domain/listingImport';
import { HttpsError } from 'firebase-functions/https';
import { createRefusal } from '../../core/refusal.js';
import { createSheetRow } from './rows.js';
import { checkGridSize, exposeFormulaErrors } from './worksheetXml.js';
import { applyZeroPadding, listPaddedLengths } from './zeroPadding.js';

const STYLES_PATH = 'xl/styles.xml';
const XML_ENTRY = /\.(xml|rels)$/;

/** Returns an uncompressed copy of the workbook's XML, once its size is known to be within the limits. */
async function repackWorkbook(bytes) {
  const { strFromU8, strToU8, unzipSync, zipSync } = await import('fflate');
  let unpackedByteCount = 0;

  // fflate allocates only an entry's declared size, so a false size cannot pass the limit.
  function acceptEntry({ name, size, originalSize }) {
    if (!XML_ENTRY.test(name)) return false;
    unpackedByteCount += Math.max(size, originalSize);
    if (unpackedByteCount > MAX_UNPACKED_BYTES) {
      throw createRefusal('importUnpackedTooLarge', { maxMegabytes: MAX_UNPACKED_MEGABYTES });
    }
    return true;
  }

  const archive = unzipSync(bytes, { filter: acceptEntry });
  const paddedLengths =
    STYLES_PATH in archive ? listPaddedLengths(strFromU8(archive[STYLES_PATH])) : [];
  const entries = Object.entries(archive).map(([name, content]) => ({
    name,
    xml: applyZeroPadding(exposeFormulaErrors(strFromU8(content)), paddedLengths),
  }));
  checkGridSize(entries.map(({ xml }) => xml));
  const files = Object.fromEntries(entries.map(({ name, xml }) => [name, strToU8(xml)]));
  return Buffer.from(zipSync(files, { level: 0 }));
}

async function parseWorkbook(bytes) {
  const { default: readExcelFile } = await import('read-excel-file/node');
  try {
    return await readExcelFile(await repackWorkbook(bytes));
  } catch (error) {
    throw error instanceof HttpsError ? error : createRefusal('importWorkbookUnreadable');
  }
}

/** Reads an .xlsx file, and returns each sheet's `name` and non-empty `rows`. */
export async function readWorkbook(bytes) {
  const sheets = await parseWorkbook(bytes);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells, index) => createSheetRow(index + 1, cells)).filter(Boolean),
  }));
}
