import { MAX_UNIT_PRICE } from './limits.js';
import { MAX_AMOUNT } from './money.js';
import { normalizeCode } from './text.js';
import { findRangeProblem } from './validation.js';

export const VOUCHER_KINDS = ['fixed', 'percent'];
const CODE_LENGTH = { minLength: 3, maxLength: 32 };
const DISCOUNT_RANGE = { min: 1, max: MAX_UNIT_PRICE };
const PERCENT_RANGE = { min: 1, max: 100 };
const USE_COUNT_RANGE = { min: 1, max: 10_000_000 };

function findCodeProblem(code) {
  const { minLength, maxLength } = CODE_LENGTH;
  const isValid = /^\w+$/.test(code) && code.length >= minLength && code.length <= maxLength;
  return isValid ? null : { reason: 'voucherCodeInvalid', field: 'code', ...CODE_LENGTH };
}

/** Checks the fields of a new `voucher`, other than its schedule. */
export function findVoucherTermProblems(voucher) {
  const valueRange = voucher.kind === 'percent' ? PERCENT_RANGE : DISCOUNT_RANGE;
  return [
    findCodeProblem(normalizeCode(voucher.code)),
    findRangeProblem('value', voucher.value, valueRange),
    findRangeProblem('maxDiscount', voucher.maxDiscount ?? 1, DISCOUNT_RANGE),
    findRangeProblem('minSpend', voucher.minSpend, { min: 0, max: MAX_AMOUNT }),
    findRangeProblem('totalUses', voucher.totalUses, USE_COUNT_RANGE),
    findRangeProblem('usesPerUser', voucher.usesPerUser, USE_COUNT_RANGE),
  ].filter(Boolean);
}

/** Returns the platform's cost if every use of one window is taken, or null if it has no cap. */
export function getMaxVoucherCost({ kind, value, maxDiscount, totalUses }) {
  const maxDiscountPerUse = kind === 'fixed' ? value : maxDiscount;
  return maxDiscountPerUse === null ? null : maxDiscountPerUse * totalUses;
}
