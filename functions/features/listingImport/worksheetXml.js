import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@fyeka/domain/listingImport';
import { createRefusal } from '../../core/refusal.js';

// Twice the largest table, which leaves room for empty rows and other sheets.
const MAX_GRID_CELLS = 2 * MAX_IMPORT_ROWS * MAX_IMPORT_COLUMNS;
const ALPHABET_LENGTH = 26;

const ROW_TAG = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g;
const FILLED_CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
const ERROR_CELL_TYPE = /(<c\s[^<>]*?\bt=)"e"/g;
const FORMULA_WITHOUT_RESULT =
  /<c (r="\w+")(?![^<>]*t="str")[^<>]*><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

function parseColumnNumber(letters) {
  return [...letters].reduce(
    (number, letter) => number * ALPHABET_LENGTH + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

function countGridCells(xml) {
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [, row] of xml.matchAll(ROW_TAG)) lastRow = Math.max(lastRow, Number(row));
  for (const [, letters, row] of xml.matchAll(FILLED_CELL_TAG)) {
    lastFilledRow = Math.max(lastFilledRow, Number(row));
    lastFilledColumn = Math.max(lastFilledColumn, parseColumnNumber(letters));
  }
  return Math.max(lastRow, lastFilledRow * lastFilledColumn);
}

/** read-excel-file allocates every cell up to the last filled one, so one distant cell can exhaust memory. */
export function checkGridSize(xmlDocuments) {
  const cellCount = xmlDocuments.reduce((sum, xml) => sum + countGridCells(xml), 0);
  if (cellCount > MAX_GRID_CELLS) {
    throw createRefusal('importSheetTooLarge', {
      maxRows: MAX_IMPORT_ROWS,
      maxColumns: MAX_IMPORT_COLUMNS,
    });
  }
}

/** Turns failed and uncalculated formulas into error text. read-excel-file would read them as empty. */
export function exposeFormulaErrors(xml) {
  return xml
    .replace(ERROR_CELL_TYPE, '$1"str"')
    .replace(FORMULA_WITHOUT_RESULT, '<c $1 t="str"><v>#N/A</v></c>');
}
