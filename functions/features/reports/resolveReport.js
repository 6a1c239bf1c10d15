import { isDeepStrictEqual } from 'node:util';
import { findReportDecisionProblem } from '@fyeka/domain/reports';
import { getDocument, getRequiredDocument } from '../../core/documents.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { moderateListing } from '../listings/listingVisibility.js';
import { blockAccount } from '../moderation/blockAccount.js';
import { removeReview } from '../reviews/removeReview.js';

const MAX_RELATED_REPORTS = 200;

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

/** A dismissal leaves open the reports of a listing's other versions, which the operator has not seen. */
async function listRelatedReports(transaction, report, decision) {
  const openReports = await transaction.list(
    transaction.context.db
      .collection('reports')
      .where('targetId', '==', report.targetId)
      .where('threadId', '==', report.threadId)
      .where('status', '==', 'open')
      .limit(MAX_RELATED_REPORTS),
  );
  const isDecided = ({ content }) =>
    decision !== 'dismiss' || isDeepStrictEqual(content, report.content);
  return openReports.filter((other) => other.id !== report.id && isDecided(other));
}

/**
 * Applies `decision`, then closes the report and the others of its target. Both steps are
 * idempotent, so a failure between them leaves the report in the queue to be resolved again.
 */
export async function resolveReport(context, { reportId, decision, note }) {
  const path = `reports/${reportId}`;
  const report = await getRequiredDocument(context.db, path);
  if (report.resolution?.decision === decision) return;
  if (report.status !== 'open') throw createRefusal('reportAlreadyResolved');
  throwIfProblem(findReportDecisionProblem(report, { decision, note }));

  await applyDecision(context, report, { decision, note });
  const resolution = { decision, note, operatorId: context.caller.id, resolvedAt: context.now };
  await runTransaction(context, async (transaction) => {
    const relatedReports = await listRelatedReports(transaction, report, decision);
    for (const { id } of [report, ...relatedReports]) {
      transaction.update(`reports/${id}`, { status: 'resolved', resolution });
    }
  });
}
