/** Starts a CSV file, so that Excel reads it as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern does not match a cell that contains a line break. A cell that
// already looks escaped is escaped again, so that an import can always remove one apostrophe.
const FORMULA_PREFIX = /^'*[=+\-@\t\r\n]/;

/**
 * Formats `rows`, arrays of cells, as CSV lines that each end with CRLF, so pages concatenate.
 * A string that starts like a formula is prefixed with an apostrophe. Numbers are unchanged.
 */
export async function formatCsvRows(rows) {
  if (rows.length === 0) return '';
  const { default: Papa } = await import('papaparse');
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}
