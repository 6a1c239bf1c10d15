import { MAX_COUNTED_DOCUMENTS } from '@fyeka/domain/cappedCount';
import { AggregateField } from 'firebase-admin/firestore';

/** Returns the Earn screen's figures that no balance document holds, from aggregation queries. */
export async function getEarnerSummary({ db, caller }) {
  const [pendingCommissions, referrals] = await Promise.all([
    db
      .collection('commissions')
      .where('earnerId', '==', caller.id)
      .where('status', '==', 'pending')
      .aggregate({ amount: AggregateField.sum('amount') })
      .get(),
    db
      .collection('profiles')
      .where('referredBy', '==', caller.id)
      .limit(MAX_COUNTED_DOCUMENTS)
      .count()
      .get(),
  ]);
  return { pendingAmount: pendingCommissions.data().amount, referralCount: referrals.data().count };
}
