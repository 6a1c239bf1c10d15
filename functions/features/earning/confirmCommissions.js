import { canConfirmCommission } from '@fyeka/domain/commission';
import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { getNextPayoutSequence } from '../payouts/payoutSource.js';
import { describeCommissionConfirmed } from './notifications.js';

const JOB_CONCURRENCY = 8;

async function confirmCommission(transaction, paths) {
  const [order, commission, balance] = await transaction.getAll(paths);
  if (!canConfirmCommission(commission, transaction.now)) return;

  const { orderId, earnerId, amount } = commission;
  transaction.update(`commissions/${orderId}`, {
    status: 'confirmed',
    confirmAt: transaction.now,
    payoutSequence: getNextPayoutSequence(balance),
  });
  postLedgerEntry(transaction, 'commissionConfirmed', orderId, {
    orderId,
    orderNumber: order.number,
    earnerId,
    amount,
  });
  notifyProfile(transaction, earnerId, describeCommissionConfirmed(commission));
}

/** Credits each commission whose return windows have closed with no return open. */
export function confirmCommissions(context) {
  const query = context.db
    .collection('commissions')
    .where('status', '==', 'pending')
    .where('hasOpenReturn', '==', false)
    .where('confirmAt', '<=', context.now);

  function processCommission({ orderId, earnerId }) {
    const paths = [`orders/${orderId}`, `commissions/${orderId}`, `earnerBalances/${earnerId}`];
    const work = (transaction) => confirmCommission(transaction, paths);
    return runTransaction(context, work, { queueKeys: paths });
  }
  return processDocuments(query, processCommission, { concurrency: JOB_CONCURRENCY });
}
