import { createRefusal } from '../../core/refusal.js';
import { countHeadings } from './headings.js';
import {
  checkRowCount,
  createSheetRow,
  findHighestScoring,
  HEADER_SEARCH_ROW_COUNT,
} from './rows.js';

// On a tie the earlier one wins: a comma is the most likely to be part of a cell.
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
// Excel hides this line, so it has no row number.
const DELIMITER_DECLARATION = /^"?sep=."?\n/i;
// The apostrophe that an export puts before a cell that starts like a formula.
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createRefusal('importEncoding');
  }
}

/** Papa's own guess compares row lengths, which a title row or "25,000" in a cell misleads. */
function chooseDelimiter(Papa, text, requestedColumns) {
  return findHighestScoring(DELIMITERS, (delimiter) => {
    const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
    const { data } = Papa.parse(sample, { delimiter, skipEmptyLines: 'greedy' });
    const splitRows = data.slice(0, HEADER_SEARCH_ROW_COUNT).filter((cells) => cells.length > 1);
    const headingCounts = splitRows.map((cells) => countHeadings(cells, requestedColumns));
    return Math.max(0, ...headingCounts) * HEADER_SEARCH_ROW_COUNT + splitRows.length;
  });
}

/** Reads a CSV file or pasted rows, and returns its non-empty SheetRows. */
export async function readDelimitedText(bytes, requestedColumns) {
  const { default: Papa } = await import('papaparse');
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replace(DELIMITER_DECLARATION, '');
  const rows = [];
  let row = 0;

  function addRow({ data, errors }) {
    row += 1;
    // An unclosed quote absorbs the rows after it, so none of them can be trusted.
    if (errors.length > 0) throw createRefusal('importQuotes', { row });
    if (!data.some(Boolean)) return;
    const sheetRow = createSheetRow(
      row,
      data.map((cell) => cell.replace(FORMULA_ESCAPE, '')),
    );
    if (sheetRow) rows.push(sheetRow);
    checkRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
  }

  const delimiter = chooseDelimiter(Papa, text, requestedColumns);
  Papa.parse(text, { delimiter, newline: '\n', step: addRow });
  return rows;
}
