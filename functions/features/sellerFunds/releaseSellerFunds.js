import { getDebtAmount } from '@fyeka/domain/payouts';
import { canReleaseFunds, getReleaseAmounts } from '@fyeka/domain/sellerFunds';
import { canAcceptCash } from '@fyeka/domain/store';
import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { describeCashOrdersPaused, describeFundsReleased } from './notifications.js';

const JOB_CONCURRENCY = 8;

async function releaseParcelFunds(transaction, { parcelPath, balancePath }) {
  const { now, settings } = transaction.context;
  const [parcel, previousBalance] = await transaction.getAll([parcelPath, balancePath]);
  if (!canReleaseFunds(parcel, now)) return;

  const { orderId, orderNumber, storeId, sellerId } = parcel;
  const { pendingAmount, platformFee } = getReleaseAmounts(parcel);
  transaction.update(parcelPath, { fundsStatus: 'released' });
  const details = { orderId, orderNumber, storeId, pendingAmount, platformFee };
  postLedgerEntry(transaction, 'fundsReleased', parcel.id, details);

  const releasedAmount = pendingAmount - platformFee;
  if (releasedAmount > 0) {
    notifyProfile(transaction, sellerId, describeFundsReleased(parcel, releasedAmount));
  }
  const balance = await transaction.get(balancePath);
  if (canAcceptCash(previousBalance, settings) && !canAcceptCash(balance, settings)) {
    notifyProfile(transaction, sellerId, describeCashOrdersPaused(getDebtAmount(balance)));
  }
}

/** Makes each parcel's money available, less the fee, once its return window has closed. */
export function releaseSellerFunds(context) {
  const query = context.db
    .collection('parcels')
    .where('fundsStatus', '==', 'pending')
    .where('openReturnCount', '==', 0)
    .where('returnDeadline', '<=', context.now);

  function processParcel({ id, storeId }) {
    const paths = { parcelPath: `parcels/${id}`, balancePath: `storeBalances/${storeId}` };
    const work = (transaction) => releaseParcelFunds(transaction, paths);
    return runTransaction(context, work, { queueKeys: Object.values(paths) });
  }
  return processDocuments(query, processParcel, { concurrency: JOB_CONCURRENCY });
}
