import { findFileSizeProblem } from '@fyeka/domain/listingImport';
import { parseMoney } from '@fyeka/domain/money';
import path from 'node:path';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { countHeadings } from './headings.js';
import { readDelimitedText } from './readDelimitedText.js';
import { readWorkbook } from './readWorkbook.js';
import {
  checkRowCount,
  countFilledCells,
  findHighestScoring,
  HEADER_SEARCH_ROW_COUNT,
} from './rows.js';

const TEXT_EXTENSIONS = ['.csv', '.tsv', '.txt', ''];
// A single known heading can be a title, such as "Bidhaa".
const MIN_HEADING_COUNT = 2;

async function readSheets({ fileName, base64, columns }) {
  throwIfProblem(findFileSizeProblem(Buffer.byteLength(base64, 'base64')));
  const bytes = Buffer.from(base64, 'base64');
  const extension = path.extname(fileName).toLowerCase();
  if (extension === '.xlsx') return readWorkbook(bytes);
  if (!TEXT_EXTENSIONS.includes(extension)) throw createRefusal('importFileType', { extension });
  return [{ name: null, rows: await readDelimitedText(bytes, columns) }];
}

/** Returns the `header` row, which is null if the rows have none, and its `headingCount`. */
function findHeader(rows, requestedColumns) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const getHeadingCount = ({ cells }) => countHeadings(cells, requestedColumns);
  const bestRow = findHighestScoring(candidates, getHeadingCount);
  const headingCount = getHeadingCount(bestRow);
  if (headingCount >= MIN_HEADING_COUNT) return { header: bestRow, headingCount };

  const widestRow = findHighestScoring(candidates, ({ cells }) => countFilledCells(cells));
  const isDataRow = widestRow.cells.some((cell) => !parseMoney(String(cell)).reason);
  return { header: isDataRow ? null : widestRow, headingCount };
}

function listDataRows({ rows, header }) {
  if (!header) return rows;
  // A printed list repeats its header on every page.
  const repeatsHeader = (cells) => header.cells.every((cell, index) => cell === cells[index]);
  return rows.filter(({ row, cells }) => row > header.row && !repeatsHeader(cells));
}

/** Reads the sheet `input.sheetName` of a file, by default the one with the most known headings. */
export async function readTable(input) {
  const sheets = (await readSheets(input))
    .filter(({ rows }) => rows.length > 0)
    .map((sheet) => ({ ...sheet, ...findHeader(sheet.rows, input.columns) }))
    .map((sheet) => ({ ...sheet, rows: listDataRows(sheet) }))
    .filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw createRefusal('importEmpty');

  const sheet = input.sheetName
    ? sheets.find(({ name }) => name === input.sheetName)
    : findHighestScoring(sheets, ({ headingCount }) => headingCount);
  if (!sheet) throw createRefusal('invalidInput', { field: 'sheetName' });
  checkRowCount(sheet.rows.length);

  return {
    header: sheet.header,
    rows: sheet.rows,
    sheetName: sheet.name,
    ignoredSheets: sheets.filter((other) => other !== sheet).map(({ name }) => name),
  };
}
