import { MAX_COUNTED_DOCUMENTS } from '@fyeka/domain/cappedCount';
import { countDocuments, sumField } from '../../core/documents.js';

/** Returns the Earn screen's figures that no balance document holds, from aggregation queries. */
export async function getEarnerSummary({ db, caller }) {
  const pendingCommissions = db
    .collection('commissions')
    .where('earnerId', '==', caller.id)
    .where('status', '==', 'pending');
  const referrals = db.collection('profiles').where('referredBy', '==', caller.id);
  const [pendingAmount, referralCount] = await Promise.all([
    sumField(pendingCommissions, 'amount'),
    countDocuments(referrals.limit(MAX_COUNTED_DOCUMENTS)),
  ]);
  return { pendingAmount, referralCount };
}
