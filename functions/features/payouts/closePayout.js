import { findPayoutFailureProblem } from '@fyeka/domain/payouts';
import { findReceiptProblem } from '@fyeka/domain/settlement';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { markCommissionPagePaid } from './markCommissionsPaid.js';
import { describePayoutFailed, describePayoutPaid } from './notifications.js';
import { getPayoutSource } from './payoutSource.js';

function runPayoutTransaction(context, payoutId, work) {
  const path = `payouts/${payoutId}`;
  const loadAndRun = async (transaction) => work(transaction, await transaction.getRequired(path));
  return runTransaction(context, loadAndRun, { queueKeys: [path] });
}

function checkPayoutIsOpen({ status, receipt }) {
  if (status === 'paid') throw createRefusal('alreadySettled', { receipt });
  if (status === 'failed') throw createRefusal('payoutAlreadyFailed');
}

function closePayout(transaction, payout, changes) {
  const { id: payoutId, earnerId, storeId, amount } = payout;
  const source = getPayoutSource(payout);
  const isPaid = changes.status === 'paid';
  transaction.update(`payouts/${payoutId}`, { ...changes, closedAt: transaction.now });
  const details = { ...source, earnerId, storeId, payoutId, amount };
  postLedgerEntry(transaction, isPaid ? 'payoutPaid' : 'payoutFailed', payoutId, details);
  transaction.increment(source.balancePath, { requested: -amount, paid: isPaid ? amount : 0 });
}

/**
 * Records that the operator sent a payout. A repeat with the same `receipt` does nothing.
 * Another `receipt` is refused, because it means that the money was sent twice.
 */
export function settlePayout(context, { payoutId, receipt }) {
  throwIfProblem(findReceiptProblem({ receipt }));
  return runPayoutTransaction(context, payoutId, async (transaction, payout) => {
    if (payout.receipt === receipt) return;
    checkPayoutIsOpen(payout);
    const store = payout.storeId && (await transaction.get(`stores/${payout.storeId}`));
    if (store && store.status !== 'active') throw createRefusal('payoutStoreSuspended');

    closePayout(transaction, payout, { status: 'paid', receipt });
    if (payout.earnerId) await markCommissionPagePaid(transaction, payout);
    notifyProfile(transaction, payout.profileId, describePayoutPaid(payout, receipt));
  });
}

/** Records that a payout could not be sent, and restores the balance. A repeat does nothing. */
export function failPayout(context, { payoutId, note }) {
  throwIfProblem(findPayoutFailureProblem({ note }));
  return runPayoutTransaction(context, payoutId, (transaction, payout) => {
    if (payout.status === 'failed') return;
    checkPayoutIsOpen(payout);

    closePayout(transaction, payout, { status: 'failed', note });
    notifyProfile(transaction, payout.profileId, describePayoutFailed(payout, note));
  });
}
