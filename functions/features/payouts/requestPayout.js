import { findPayoutProblem, getPayableAmount, PAYOUT_ROLES } from '@fyeka/domain/payouts';
import { deriveId } from '../../core/ids.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { describePayoutRequested } from './notifications.js';
import { getNextPayoutSequence, getPayoutSource } from './payoutSource.js';

function getPayee(caller, requestedRole) {
  const candidateRoles = requestedRole ? [requestedRole] : PAYOUT_ROLES;
  const roles = candidateRoles.filter((role) => caller.roles.includes(role));
  if (roles.length === 0) throw createRefusal('forbidden');
  if (roles.length > 1) throw createRefusal('required', { field: 'role' });
  return roles[0] === 'seller'
    ? { earnerId: null, storeId: caller.storeId }
    : { earnerId: caller.id, storeId: null };
}

/** Moves the caller's whole payable balance into a payout that the operator must send. */
export function requestPayout(context, input) {
  const { caller, now } = context;
  const payee = getPayee(caller, input.role);
  const source = getPayoutSource(payee);
  const mobileNumber = input.mobileNumber ?? caller.phone;

  async function createPayout(transaction) {
    const store = payee.storeId && (await transaction.get(`stores/${payee.storeId}`));
    const balance = await transaction.get(source.balancePath);
    throwIfProblem(findPayoutProblem(balance, store));
    if (!mobileNumber) throw createRefusal('required', { field: 'mobileNumber' });

    const amount = getPayableAmount(balance);
    const sequence = getNextPayoutSequence(balance);
    const payoutId = deriveId(source.balancePath, sequence);
    const payout = transaction.create(`payouts/${payoutId}`, {
      profileId: caller.id,
      ...payee,
      payeeName: caller.name,
      storeName: store?.name ?? null,
      sequence,
      amount,
      mobileNumber,
      status: 'requested',
      receipt: null,
      note: null,
      hasUnmarkedCommissions: false,
      closedAt: null,
      createdAt: now,
    });
    const details = { ...payee, ...source, payoutId, amount };
    postLedgerEntry(transaction, 'payoutRequested', payoutId, details);
    transaction.increment(source.balancePath, { requested: amount, payoutCount: 1 });
    notifyProfile(transaction, caller.id, describePayoutRequested(payout));
    return { payoutId, amount };
  }
  return runTransaction(context, createPayout, { queueKeys: [source.balancePath] });
}
