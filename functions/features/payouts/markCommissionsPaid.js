import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';

export const COMMISSION_PAGE_SIZE = 200;

/**
 * Marks one page of a settled `payout`'s commissions paid, and returns whether more may remain.
 * A lower `payoutSequence` belongs to a failed payout, whose amount this one includes.
 */
export async function markCommissionPagePaid(transaction, payout) {
  const commissions = await transaction.list(
    transaction.context.db
      .collection('commissions')
      .where('earnerId', '==', payout.earnerId)
      .where('status', '==', 'confirmed')
      .where('payoutSequence', '<=', payout.sequence)
      .limit(COMMISSION_PAGE_SIZE),
  );
  for (const { id } of commissions) {
    transaction.update(`commissions/${id}`, { status: 'paid', payoutId: payout.id });
  }
  const hasUnmarkedCommissions = commissions.length === COMMISSION_PAGE_SIZE;
  transaction.update(`payouts/${payout.id}`, { hasUnmarkedCommissions });
  return hasUnmarkedCommissions;
}

/** Finishes the settled payouts that had more commissions than one transaction marks. */
export function markRemainingCommissionsPaid(context) {
  const query = context.db.collection('payouts').where('hasUnmarkedCommissions', '==', true);
  return processDocuments(query, async (payout) => {
    const markPage = (transaction) => markCommissionPagePaid(transaction, payout);
    let hasNextPage = true;
    while (hasNextPage) {
      hasNextPage = await runTransaction(context, markPage, {
        queueKeys: [`payouts/${payout.id}`],
      });
    }
  });
}
