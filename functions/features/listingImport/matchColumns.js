import { getMatchKey } from '@fyeka/domain/listing';
import { IMPORT_FIELDS } from '@fyeka/domain/listingImport';
import { createRefusal } from '../../core/refusal.js';
import { getHeadingKeys, getLabelKey } from './headings.js';
import { getCellExcerpt } from './parseCell.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const IDENTITY_FIELDS = ['productId', 'sku', 'title'];

function getColumnLetters(index) {
  const prefix = ALPHABET[Math.floor(index / ALPHABET.length) - 1] ?? '';
  return prefix + ALPHABET[index % ALPHABET.length];
}

/** An empty or repeated heading gets its column's letters. It is then unique, and only the seller can match it. */
function listColumns({ header, rows }) {
  const columnCount = header?.cells.length ?? Math.max(...rows.map(({ cells }) => cells.length));
  const names = Array.from({ length: columnCount }, (_, index) =>
    getCellExcerpt(header?.cells[index] ?? ''),
  );
  const keys = names.map(getLabelKey);

  return names.map((name, index) => {
    const isUnique = name !== '' && keys.indexOf(keys[index]) === keys.lastIndexOf(keys[index]);
    const firstFilledRow = rows.find(({ cells }) => (cells[index] ?? '') !== '');
    return {
      index,
      key: isUnique ? keys[index] : null,
      heading: isUnique ? name : `${name} (${getColumnLetters(index)})`.trim(),
      sample: getCellExcerpt(firstFilledRow?.cells[index] ?? ''),
    };
  });
}

function findRequestedColumn(columns, heading) {
  const headingKey = getMatchKey(getCellExcerpt(heading));
  const column = columns.find((candidate) => getMatchKey(candidate.heading) === headingKey);
  if (!column) throw createRefusal('importHeadingUnknown', { heading });
  return column;
}

function findKnownColumn(columns, field) {
  return getHeadingKeys(field)
    .map((headingKey) => columns.find(({ key }) => key === headingKey))
    .find(Boolean);
}

function assignColumns(columns, requestedColumns) {
  const columnsByField = new Map();
  for (const [field, heading] of Object.entries(requestedColumns)) {
    if (heading) columnsByField.set(field, findRequestedColumn(columns, heading));
  }
  const freeColumns = columns.filter((column) => ![...columnsByField.values()].includes(column));
  for (const field of IMPORT_FIELDS.filter((name) => !(name in requestedColumns))) {
    const column = findKnownColumn(freeColumns, field);
    if (column) columnsByField.set(field, column);
  }
  return [...columnsByField].map(([field, column]) => ({ field, ...column }));
}

/**
 * Matches the columns of `table` to fields. `requestedColumns` maps a field to the seller's
 * heading, or to null to leave the field out. `layout` tells the seller how the file was read.
 */
export function matchColumns(table, requestedColumns) {
  const columns = listColumns(table).filter(({ key, sample }) => key || sample);
  const matches = assignColumns(columns, requestedColumns);
  const isIgnored = ({ index, sample }) =>
    sample && !matches.some((match) => match.index === index);
  const layout = {
    sheetName: table.sheetName,
    ignoredSheets: table.ignoredSheets,
    headerRow: table.header?.row ?? null,
    headings: columns.map(({ heading, sample }) => ({ heading, sample })),
    columns: Object.fromEntries(matches.map(({ field, heading }) => [field, heading])),
    ignoredColumns: columns.filter(isIgnored).map(({ heading }) => heading),
  };
  if (!IDENTITY_FIELDS.some((field) => field in layout.columns)) {
    throw createRefusal('importTitleColumnMissing', { layout });
  }
  return { matches, layout };
}
