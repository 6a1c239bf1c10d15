import { MAX_REFERENCE_LENGTH } from './limits.js';
import { MAX_AMOUNT } from './money.js';
import { getDebtAmount } from './store.js';
import { findRangeProblem, findTextProblem } from './validation.js';

/** Checks the receipt number of money that the operator sent outside the app. */
export function findReceiptProblem({ receipt }) {
  return findTextProblem('receipt', receipt, { maxLength: MAX_REFERENCE_LENGTH });
}

export function findTransferProblems({ amount, bankReference }) {
  return [
    findRangeProblem('amount', amount, { min: 1, max: MAX_AMOUNT }),
    findTextProblem('bankReference', bankReference, { maxLength: MAX_REFERENCE_LENGTH }),
  ].filter(Boolean);
}

/**
 * Returns the part of a cash order's `refund` that the platform must advance.
 * `storeBalance` has already been debited with the return, so its deficit is the uncovered part.
 */
export function getAdvanceAmount(refund, storeBalance) {
  return Math.min(refund.amount, getDebtAmount(storeBalance));
}
