import { getCellExcerpt, parseCell } from './parseCell.js';
import { countFilledCells } from './rows.js';

const TOTAL_LABEL = /^((grand |sub[ -]?)?totals?|sum|jumla( kuu| ndogo)?) ?:?$/i;
const LEADING_DIGIT_GROUP = /^\D*\d{1,3}$/;
const FOLLOWING_DIGIT_GROUP = /^\d{3}(?!\d)/;

/** An unquoted delimiter, as in 25,000, moves every later cell one column to the right. */
function hasShiftedCells(cells, { header, matches }) {
  if (!header || cells.length <= header.cells.length) return false;
  const isSplitPrice = ({ field, index }) =>
    field.endsWith('Price') &&
    LEADING_DIGIT_GROUP.test(cells[index]) &&
    FOLLOWING_DIGIT_GROUP.test(cells[index + 1]);
  return countFilledCells(cells.slice(header.cells.length)) > 0 || matches.some(isSplitPrice);
}

/** A product may be named "Total", but then it has a category or another identifier. */
function isTotalRow({ productId, sku, title, category }) {
  const labels = [productId, sku, title, category].filter(Boolean);
  return labels.length === 1 && TOTAL_LABEL.test(labels[0]);
}

/** Returns the `values` of a SheetRow by field, without its empty cells, and its `problems`. */
export function parseRow({ row, cells }, { header, matches }) {
  if (hasShiftedCells(cells, { header, matches })) {
    return { row, values: {}, problems: [{ row, reason: 'importExtraCells' }] };
  }
  const values = {};
  const problems = [];
  for (const { field, index } of matches) {
    const cell = cells[index] ?? '';
    const result = parseCell(field, cell);
    if (result?.reason) problems.push({ ...result, row, field, value: getCellExcerpt(cell) });
    else if (result) values[field] = result.value;
  }
  if (isTotalRow(values)) return { row, values: {}, problems: [{ row, reason: 'importTotalRow' }] };
  return { row, values, problems };
}
