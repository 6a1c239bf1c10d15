import { findReportProblem, MAX_REPORTS_PER_DAY } from '@fyeka/domain/reports';
import { DAY_MS } from '@fyeka/domain/time';
import { deriveId } from '../../core/ids.js';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { copyTarget } from './copyTarget.js';

/** An account reports a target once. A repeat changes nothing and returns `isDuplicate`. */
export function submitReport(context, input) {
  throwIfProblem(findReportProblem(input));
  const { caller, now } = context;
  const { kind, targetId, reason, note } = input;
  const threadId = kind === 'message' ? input.threadId : null;
  const reportId = deriveId(caller.id, kind, threadId, targetId);
  const rateLimit = {
    key: `reports:${caller.id}`,
    limit: MAX_REPORTS_PER_DAY,
    windowMs: DAY_MS,
    reason: 'tooManyReports',
  };

  async function createReport(transaction) {
    if (await transaction.get(`reports/${reportId}`)) return { reportId, isDuplicate: true };
    const copy = await copyTarget(transaction, { kind, targetId, threadId });
    if (copy.authorId === caller.id) throw createRefusal('ownContentReport');
    await consumeRateLimit(transaction, rateLimit);
    transaction.create(`reports/${reportId}`, {
      kind,
      targetId,
      threadId,
      ...copy,
      reason,
      note,
      reporterId: caller.id,
      status: 'open',
      resolution: null,
      createdAt: now,
    });
    return { reportId, isDuplicate: false };
  }

  return runTransaction(context, createReport, { queueKeys: [rateLimit.key] });
}
