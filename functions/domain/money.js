import { sumBy } from './collections.js';
import { sanitizeInput } from './text.js';

export const MAX_AMOUNT = 100_000_000_000;

const SHILLING_MARKS = /^(tshs?|tzs|shs?)\.?|(tshs?|tzs|shs?)\.?$|\/[=-]$/g;
const FOREIGN_CURRENCY = /[$€£¥₹]|usd|eur|gbp|kes|ksh|ugx|ush|rwf|zar|cny|aed|inr|dol/;
const RANGE = /\d\D*?(?:[\u2010-\u2015~-]|to|hadi|mpaka)\D*\d/;
const NEGATIVE = /^[\u2010-\u2015\u2212-].*\d|^\(.*\d.*\)$/;
const THOUSANDS_SUFFIX = /^(\d+)(?:[.,](\d{1,2}))? ?k$/;
const GROUPED_DIGITS = /^([1-9]\d{0,2}([,. '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN_DIGITS = /^(\d+)(?:\.(\d{1,2}))?$/;
// '5,00' could be a mistyped 5,000, so a decimal comma needs three integer digits.
const DECIMAL_COMMA_DIGITS = /^(\d{3,}),(\d{2})$/;
const ANY_FRACTION = /^\d+[.,]\d*[1-9]\d*$/;

/** Groups digits with commas. Intl is avoided because its no-break space doubles an SMS. */
export function formatNumber(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatMoney(amount) {
  return `${amount < 0 ? '−' : ''}TSh ${formatNumber(Math.abs(amount))}`;
}

function splitDigits(text) {
  const grouped = GROUPED_DIGITS.exec(text);
  if (grouped) return { integer: grouped[1].replace(/\D/g, ''), fraction: grouped[3] };
  const plain = PLAIN_DIGITS.exec(text) ?? DECIMAL_COMMA_DIGITS.exec(text);
  if (plain) return { integer: plain[1], fraction: plain[2] };
  const thousands = THOUSANDS_SUFFIX.exec(text);
  if (thousands) return { integer: thousands[1] + (thousands[2] ?? '').padEnd(3, '0') };
  return null;
}

/**
 * Parses typed shillings such as '5,000', '5.000', 'TSh 5,000', '5000/=' or '5k'.
 * @returns {{ value: number } | { reason: string }}
 */
export function parseMoney(input) {
  const text = sanitizeInput(input).toLowerCase().replace(SHILLING_MARKS, '').trim();
  if (text === '') return { reason: 'required' };
  if (FOREIGN_CURRENCY.test(text)) return { reason: 'moneyCurrency' };
  if (NEGATIVE.test(text)) return { reason: 'moneyNegative' };
  if (RANGE.test(text)) return { reason: 'moneyRange' };

  const digits = splitDigits(text);
  if (!digits) return { reason: ANY_FRACTION.test(text) ? 'moneyFraction' : 'moneyInvalid' };
  if (Number(digits.fraction ?? 0) !== 0) return { reason: 'moneyFraction' };
  const value = Number(digits.integer);
  return value > MAX_AMOUNT ? { reason: 'moneyTooLarge' } : { value };
}

/** Returns `amount` × `numerator` ÷ `denominator`, rounded down. The product can exceed 2^53. */
export function scaleAmount(amount, numerator, denominator) {
  return Number((BigInt(amount) * BigInt(numerator)) / BigInt(denominator));
}

/** Returns `percent` (up to two decimal places) of `amount`, rounded down. */
export function getPercentage(amount, percent) {
  return scaleAmount(amount, Math.round(percent * 100), 10_000);
}

/**
 * Splits `amount` in proportion to `weights` so that the shares add up exactly.
 * Leftover shillings go to the largest remainders, then to the lowest indexes.
 */
export function splitAmount(amount, weights) {
  if (amount === 0) return weights.map(() => 0);
  const totalWeight = BigInt(sumBy(weights, (weight) => weight));
  const parts = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return { index, share: Number(product / totalWeight), remainder: product % totalWeight };
  });
  const leftover = amount - sumBy(parts, (part) => part.share);
  const rankedParts = [...parts].sort(
    (first, second) => Number(second.remainder - first.remainder) || first.index - second.index,
  );
  for (const part of rankedParts.slice(0, leftover)) part.share += 1;
  return parts.map((part) => part.share);
}
