import { HttpsError } from 'firebase-functions/https';
import { createRefusal } from '../../core/refusal.js';
import { createSheetRow } from './rows.js';
import { unpackWorkbook } from './unpackWorkbook.js';
import { checkGridSize, exposeFormulaErrors } from './worksheetXml.js';
import { applyZeroPadding, listPaddedLengths } from './zeroPadding.js';

const STYLES_PATH = 'xl/styles.xml';

/** Returns an uncompressed copy of the workbook's XML, once its size is known to be within the limits. */
async function repackWorkbook(bytes) {
  const { strToU8, zipSync } = await import('fflate');
  const xmlByPath = await unpackWorkbook(bytes);
  const paddedLengths = xmlByPath.has(STYLES_PATH)
    ? listPaddedLengths(xmlByPath.get(STYLES_PATH))
    : [];
  const entries = [...xmlByPath].map(([name, xml]) => ({
    name,
    xml: applyZeroPadding(exposeFormulaErrors(xml), paddedLengths),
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
