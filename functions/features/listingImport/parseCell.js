import { MAX_STOCK } from '@fyeka/domain/limits';
import { MAX_VARIANT_NAME_LENGTH, SELLING_UNITS } from '@fyeka/domain/listing';
import { TIER_FIELDS } from '@fyeka/domain/listingImport';
import { parseMoney } from '@fyeka/domain/money';
import { parseQuantity } from '@fyeka/domain/quantity';
import { findRangeProblem, findTextProblem } from '@fyeka/domain/validation';
import { getLabelKey } from './headings.js';
import { joinLines } from './rows.js';

const MAX_EXCERPT_LENGTH = 60;
// A spreadsheet shows this many digits, and so hides the binary error of a formula such as 4,100 × 1.1.
const SPREADSHEET_PRECISION = 15;
const EMPTY_CELL = /^([\u2010-\u2015-]*|n\/a|null)$/i;
const FORMULA_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!|NAME\?|#+)$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d{2}$/i;

/** Each unit's Swahili name, then its other spellings. */
export const UNIT_NAMES = {
  piece: ['pisi', 'pc', 'pce', 'each', 'ea', 'unit', 'kipande', 'vipande', 'moja'],
  pair: ['jozi', 'pr', 'pea'],
  set: ['seti'],
  dozen: ['dazani', 'dazeni', 'doz', 'dz', 'dzn'],
  pack: ['pakiti', 'paketi', 'packet', 'pkt', 'pk', 'box', 'boxes', 'boksi'],
  carton: ['katoni', 'ctn'],
  bale: ['belo', 'robota', 'marobota'],
  sack: ['gunia', 'magunia', 'kiroba', 'viroba', 'bag'],
  kilo: ['kilo', 'kg', 'kilogram', 'kilogramu'],
  litre: ['lita', 'liter', 'ltr', 'lt', 'l'],
};
const TRUE_WORDS = ['yes', 'y', 'true', '1', 'ndiyo', 'ndio'];
const FALSE_WORDS = ['no', 'n', 'false', '0', 'hapana'];

/** Returns the start of `cell` as one line, for a heading or a message. */
export function getCellExcerpt(cell) {
  const text = cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell);
  return text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ').trim().toWellFormed();
}

/** A number cell has no separators: its 1.234 is a fraction, while the text '1.234' is 1,234. */
function parseNumberCell(cell, parseText, fractionReason) {
  if (typeof cell !== 'number') return parseText(String(cell).slice(0, MAX_EXCERPT_LENGTH));
  const number = Number(cell.toPrecision(SPREADSHEET_PRECISION));
  return Number.isInteger(number) ? parseText(String(number)) : { reason: fractionReason };
}

const parseTextCell = (cell) => ({ value: joinLines(String(cell)) });
const parseMultilineCell = (cell) => ({ value: String(cell) });
const parseMoneyCell = (cell) => parseNumberCell(cell, parseMoney, 'moneyFraction');
const parseQuantityCell = (cell) => parseNumberCell(cell, parseQuantity, 'quantityInvalid');

function parseStockCell(cell) {
  const result = parseQuantityCell(cell);
  if (result.reason) return result;
  return findRangeProblem('stock', result.value, { min: 0, max: MAX_STOCK }) ?? result;
}

function parseSkuCell(cell) {
  return SCIENTIFIC_NOTATION.test(cell) ? { reason: 'importSkuRounded' } : parseTextCell(cell);
}

function parseVariantCell(cell) {
  const limits = { maxLength: MAX_VARIANT_NAME_LENGTH };
  return findTextProblem('variant', String(cell), limits) ?? parseTextCell(cell);
}

function parseUnitCell(cell) {
  const singular = getLabelKey(cell).replace(/s$/, '');
  const value = SELLING_UNITS.find((unit) => [unit, ...UNIT_NAMES[unit]].includes(singular));
  return value ? { value } : { reason: 'importUnitUnknown' };
}

function parseBooleanCell(cell) {
  const word = getLabelKey(cell);
  if (TRUE_WORDS.includes(word)) return { value: true };
  return FALSE_WORDS.includes(word) ? { value: false } : { reason: 'importYesOrNo' };
}

const CELL_PARSERS = {
  productId: parseTextCell,
  sku: parseSkuCell,
  title: parseTextCell,
  variant: parseVariantCell,
  description: parseMultilineCell,
  category: parseTextCell,
  unit: parseUnitCell,
  retailPrice: parseMoneyCell,
  stock: parseStockCell,
  wholesaleOnly: parseBooleanCell,
  ...Object.fromEntries(TIER_FIELDS.map(({ minQty }) => [minQty, parseQuantityCell])),
  ...Object.fromEntries(TIER_FIELDS.map(({ unitPrice }) => [unitPrice, parseMoneyCell])),
};

/** Returns `{ value }`, a problem, or null for an empty cell. */
export function parseCell(field, cell) {
  if (cell instanceof Date) return { reason: 'importCellIsDate' };
  if (EMPTY_CELL.test(cell)) return null;
  if (FORMULA_ERROR.test(cell)) return { reason: 'importFormulaError' };
  return CELL_PARSERS[field](cell);
}
