import { MAX_AMOUNT } from './money.js';
import { parsePhone } from './phone.js';
import { findReceiptProblem } from './settlement.js';
import { getNetBalance } from './store.js';
import { findNoteProblem, findParseProblem, findRangeProblem } from './validation.js';

export const MIN_PAYOUT_AMOUNT = 10_000;
/** The roles that have a balance. An account with both has two separate balances. */
export const PAYOUT_ROLES = ['earner', 'seller'];

/**
 * Returns what a payout takes from an earner's or a store's `balance`: all that is available, less
 * a negative `pending`, which is cash that the seller kept for goods since returned.
 */
export function getPayableAmount(balance) {
  return Math.max(0, Math.min(balance?.available ?? 0, getNetBalance(balance)));
}

/** Returns why `balance` cannot be paid out now, or null. `store` is null for an earner. */
export function findPayoutProblem(balance, store) {
  if (store && store.status !== 'active') return { reason: 'payoutStoreSuspended' };
  if (balance?.requested > 0) return { reason: 'payoutAlreadyOpen', amount: balance.requested };

  const amount = getPayableAmount(balance);
  if (amount >= MIN_PAYOUT_AMOUNT) return null;
  const isHeldForDebt = balance?.available >= MIN_PAYOUT_AMOUNT;
  const reason = isHeldForDebt ? 'payoutHeldForDebt' : 'payoutBelowMinimum';
  return { reason, amount, minimum: MIN_PAYOUT_AMOUNT };
}

export function findPayoutNumberProblem({ mobileNumber }) {
  return findParseProblem('mobileNumber', parsePhone(mobileNumber));
}

/** A failed payout requires a `note`, which the requester reads. */
export function findPayoutFailureProblem({ note }) {
  return findNoteProblem(note);
}

export function findRepaymentProblems({ amount, receipt }) {
  return [
    findRangeProblem('amount', amount, { min: 1, max: MAX_AMOUNT }),
    findReceiptProblem({ receipt }),
  ].filter(Boolean);
}
