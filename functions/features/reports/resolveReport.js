import { findReportDecisionProblem } from '@fyeka/domain/reports';
import { getDocument } from '../../core/documents.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { moderateListing } from '../listings/listingVisibility.js';
import { blockAccount } from '../moderation/blockAccount.js';
import { removeReview } from '../reviews/removeReview.js';

async function hideListing(context, productId, reason) {
  const { deleted } = await getDocument(context.db, `products/${productId}`);
  if (!deleted) await moderateListing(context, { productId, isHidden: true, reason });
}

async function applyDecision(context, { targetId, authorId }, { decision, note }) {
  if (decision === 'hideListing') {
    await hideListing(context, targetId, note);
  } else if (decision === 'removeReview') {
    await runTransaction(context, (transaction) => removeReview(transaction, { id: targetId }));
  } else if (decision === 'blockSender') {
    await blockAccount(context, { profileId: authorId, blocked: true });
  }
}

/**
 * Applies `decision`, then closes the report. Both steps are idempotent, so a failure between
 * them leaves the report in the queue to be resolved again.
 */
export async function resolveReport(context, { reportId, decision, note }) {
  const path = `reports/${reportId}`;
  const report = await getDocument(context.db, path);
  if (!report) throw createRefusal('notFound');
  if (report.resolution?.decision === decision) return;
  if (report.status !== 'open') throw createRefusal('reportAlreadyResolved');
  throwIfProblem(findReportDecisionProblem(report, { decision, note }));

  await applyDecision(context, report, { decision, note });
  const resolution = { decision, note, operatorId: context.caller.id, resolvedAt: context.now };
  await runTransaction(context, (transaction) =>
    transaction.update(path, { status: 'resolved', resolution }),
  );
}
