import { findNoteProblem } from './validation.js';

export const MAX_REPORTS_PER_DAY = 20;

export const REPORT_REASONS_BY_KIND = {
  listing: ['scam', 'counterfeit', 'prohibited', 'misleading', 'other'],
  review: ['abusive', 'misleading', 'spam', 'other'],
  message: ['scam', 'abusive', 'spam', 'other'],
};

export const REPORT_DECISIONS_BY_KIND = {
  listing: ['hideListing', 'dismiss'],
  review: ['removeReview', 'dismiss'],
  message: ['blockSender', 'dismiss'],
};

export function findReportProblem({ kind, reason, note }) {
  if (!REPORT_REASONS_BY_KIND[kind].includes(reason)) {
    return { reason: 'reportReasonRequired', field: 'reason' };
  }
  const isRequired = reason === 'other';
  return findNoteProblem(note, { isRequired });
}

export function findReportDecisionProblem(report, { decision, note }) {
  if (!REPORT_DECISIONS_BY_KIND[report.kind].includes(decision)) {
    return { reason: 'reportDecisionRequired', field: 'decision' };
  }
  const isRequired = decision !== 'dismiss';
  return findNoteProblem(note, { isRequired });
}
