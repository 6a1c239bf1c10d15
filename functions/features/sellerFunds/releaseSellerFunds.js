import { canReleaseFunds, getReleaseAmounts } from '@fyeka/domain/sellerFunds';
import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { describeFundsReleased } from './notifications.js';
import { notifyIfCashOrdersPaused } from './notifyIfCashOrdersPaused.js';

const JOB_CONCURRENCY = 8;

async function releaseParcelFunds(transaction, { parcelPath, balancePath }) {
  const [parcel, previousBalance] = await transaction.getAll([parcelPath, balancePath]);
  if (!canReleaseFunds(parcel, transaction.now)) return;

  const { orderId, orderNumber, storeId, sellerId } = parcel;
  const { pendingAmount, platformFee } = getReleaseAmounts(parcel);
  transaction.update(parcelPath, { fundsStatus: 'released' });
  const details = { orderId, orderNumber, storeId, pendingAmount, platformFee };
  postLedgerEntry(transaction, 'fundsReleased', parcel.id, details);

  const releasedAmount = pendingAmount - platformFee;
  if (releasedAmount > 0) {
    notifyProfile(transaction, sellerId, describeFundsReleased(parcel, releasedAmount));
  }
  await notifyIfCashOrdersPaused(transaction, parcel, previousBalance);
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
