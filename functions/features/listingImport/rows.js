import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@fyeka/domain/listingImport';
import { sanitizeInput } from '@fyeka/domain/text';
import { createRefusal } from '../../core/refusal.js';

/**
 * @typedef {object} SheetRow
 * @property {number} row The row's number in the seller's spreadsheet, from 1.
 * @property {(string | number | boolean | Date)[]} cells An empty cell is ''.
 */

/** The header is one of this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Trims a text cell and gives it one form of accents, spaces and line ends. */
export function normalizeCell(cell) {
  if (typeof cell !== 'string') return cell ?? '';
  if (sanitizeInput(cell) === '') return '';
  return cell
    .toWellFormed()
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(/[\u200B\uFEFF]|[^\P{Cc}\n\t]/gu, '')
    .trim();
}

export function joinLines(text) {
  return text.replace(/\s+/g, (spaces) => (/[\n\t]/.test(spaces) ? ' ' : spaces));
}

export function countFilledCells(cells) {
  return cells.filter((cell) => cell !== '').length;
}

/** Returns a SheetRow, or null if every cell is empty. */
export function createSheetRow(row, rawCells) {
  if (rawCells.slice(MAX_IMPORT_COLUMNS).some(Boolean)) {
    throw createRefusal('importTooManyColumns', { row, limit: MAX_IMPORT_COLUMNS });
  }
  const cells = rawCells.slice(0, MAX_IMPORT_COLUMNS).map(normalizeCell);
  return countFilledCells(cells) > 0 ? { row, cells } : null;
}

export function checkRowCount(rowCount) {
  if (rowCount > MAX_IMPORT_ROWS)
    throw createRefusal('importTooManyRows', { limit: MAX_IMPORT_ROWS });
}

/** Returns the first of `items` that has the highest score. */
export function findHighestScoring(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
