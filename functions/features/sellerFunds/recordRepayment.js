import { findRepaymentProblems } from '@fyeka/domain/payouts';
import { getDebtAmount } from '@fyeka/domain/store';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { getBankReferencePath } from '../ledger/bankReferences.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { describeRepaymentRecorded } from './notifications.js';

/**
 * Credits a store with money that its seller sent. A `receipt` is used once, here or for an order.
 * An `amount` above the debt could be paid out again, so it requires `confirmExcess`.
 */
export function recordRepayment(context, { storeId, amount, receipt, confirmExcess }) {
  throwIfProblem(findRepaymentProblems({ amount, receipt })[0]);
  const referencePath = getBankReferencePath(receipt);
  const paths = [referencePath, `storeBalances/${storeId}`];

  async function creditStore(transaction) {
    const store = await transaction.getRequired(`stores/${storeId}`);
    const [usedReference, balance] = await transaction.getAll(paths);
    if (usedReference) throw createRefusal('receiptUsed', { field: 'receipt' });
    const debt = getDebtAmount(balance);
    if (amount > debt && !confirmExcess) {
      throw createRefusal('repaymentExceedsDebt', { field: 'amount', debt });
    }

    const reference = transaction.create(referencePath, { storeId, amount, receipt });
    postLedgerEntry(transaction, 'debtRepaid', reference.id, { storeId, amount });
    notifyProfile(transaction, store.ownerId, describeRepaymentRecorded(amount, receipt));
  }
  return runTransaction(context, creditStore, { queueKeys: paths });
}
