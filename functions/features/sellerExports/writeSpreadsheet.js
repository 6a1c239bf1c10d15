import { BYTE_ORDER_MARK, formatCsvRows } from '../../core/csv.js';

const MAX_COLUMN_WIDTH = 40;
const COLUMN_PADDING = 3;

// A cell typed as a string is never evaluated, and the text format keeps it a string when edited.
function buildCell(value) {
  if (typeof value === 'number') return { value, type: Number, format: '#,##0' };
  return value ? { value, type: String, format: '@' } : null;
}

function getColumnWidth(rows, index) {
  const length = rows.reduce((max, row) => Math.max(max, String(row[index] ?? '').length), 0);
  return Math.min(length + COLUMN_PADDING, MAX_COLUMN_WIDTH);
}

async function writeWorkbook(headings, rows) {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const headerCells = headings.map((value) => ({ value, fontWeight: 'bold' }));
  const columns = headings.map((_, index) => ({
    width: getColumnWidth([headings, ...rows], index),
  }));
  const sheetData = [headerCells, ...rows.map((row) => row.map(buildCell))];
  return writeExcelFile(sheetData, { sheet: 'Fyeka', columns, stickyRowsCount: 1 }).toBuffer();
}

async function writeCsv(headings, rows) {
  return Buffer.from(BYTE_ORDER_MARK + (await formatCsvRows([headings, ...rows])));
}

const FORMATS = {
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    write: writeWorkbook,
  },
  csv: { mimeType: 'text/csv', write: writeCsv },
};

/** Returns the file `{ fileName, mimeType, base64 }`. No text cell in it is a formula. */
export async function writeSpreadsheet({ baseName, format, headings, rows }) {
  const { mimeType, write } = FORMATS[format];
  const bytes = await write(headings, rows);
  return { fileName: `${baseName}.${format}`, mimeType, base64: bytes.toString('base64') };
}
