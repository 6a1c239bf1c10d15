import { DAY_MS } from './time.js';
import { findNoteProblem } from './validation.js';

export const SELLER_RESPONSE_DAYS = 3;
export const APPEAL_PERIOD_DAYS = 3;

/**
 * - `approve`: the buyer sends the goods back
 * - `refund`: the refund is due without the seller's receipt
 * - `voidDelivery`: a cash parcel never arrived and was never paid for, so it is closed as lost
 */
export const OPERATOR_DECISIONS = ['approve', 'refund', 'voidDelivery', 'reject'];
export const SELLER_DECISIONS = ['approve', 'reject'];

// The delay after which the operator can decide a return in each status.
const ESCALATION_DELAYS_MS = {
  requested: SELLER_RESPONSE_DAYS * DAY_MS,
  approved: SELLER_RESPONSE_DAYS * DAY_MS,
  disputed: 0,
};

/**
 * Returns the fields of a return that `actor` moves to `status`. Every open return has a deadline:
 * it reaches the operator at `escalateAt`, or a job closes it at `appealDeadline`.
 */
export function getReturnState(status, actor, now) {
  const escalateAt = status in ESCALATION_DELAYS_MS ? now + ESCALATION_DELAYS_MS[status] : null;
  const isAppealable = status === 'rejected' && actor === 'seller';
  const appealDeadline = isAppealable ? now + APPEAL_PERIOD_DAYS * DAY_MS : null;
  return { status, escalateAt, appealDeadline, isOpen: escalateAt !== null || isAppealable };
}

/** Tests whether `refundAmount` is, or may still become, owed to the buyer. */
export function hasRefund({ isOpen, refundId }) {
  return isOpen || refundId !== null;
}

export function canAppealReturn({ appealDeadline }, now) {
  return appealDeadline !== null && now < appealDeadline;
}

/** Returns the decisions that the operator can make on `returnRequest` at `now`. */
export function getOperatorDecisions(returnRequest, now) {
  const { status, reason, escalateAt, paymentMethod, isWholeParcel } = returnRequest;
  if (escalateAt === null || (status !== 'disputed' && now < escalateAt)) return [];
  if (reason === 'neverArrived' && paymentMethod === 'cod' && isWholeParcel) {
    return ['voidDelivery', 'refund', 'reject'];
  }
  const canApprove = status !== 'approved' && reason !== 'neverArrived';
  return canApprove ? ['approve', 'refund', 'reject'] : ['refund', 'reject'];
}

/** Returns why an escalated `returnRequest` is the operator's to decide. */
export function getDisputeCause({ status, reason }) {
  if (status === 'disputed') return reason === 'neverArrived' ? 'neverArrived' : 'appeal';
  return status === 'approved' ? 'notReceived' : 'noAnswer';
}

/** A rejection requires a `note`, which the buyer reads. */
export function findDecisionProblem({ decision, note }) {
  if (!decision) return { reason: 'decisionRequired', field: 'decision' };
  const isRequired = decision === 'reject';
  return findNoteProblem(note, { isRequired });
}

export function findAppealProblem({ note }) {
  return findNoteProblem(note);
}
