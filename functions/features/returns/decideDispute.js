import { findDecisionProblem, getOperatorDecisions } from '@fyeka/domain/returnStatus';
import { throwIfProblem } from '../../core/refusal.js';
import { acceptReturn } from './acceptReturn.js';
import { notifyBuyer, notifySeller } from './notifications.js';
import {
  createStatusRefusal,
  runReturnTransaction,
  transitionReturn,
  updateParcelCounters,
} from './returnState.js';
import { voidCashDelivery } from './voidCashDelivery.js';

function approveDispute(transaction, returnRequest, step) {
  transitionReturn(transaction, returnRequest, 'approved', step);
  notifyBuyer(transaction, returnRequest, 'returnApproved');
  notifySeller(transaction, returnRequest, 'disputeApproved');
}

async function refundDispute(transaction, returnRequest, step) {
  await acceptReturn(transaction, returnRequest, { ...step, restock: false });
  notifySeller(transaction, returnRequest, 'disputeRefunded');
}

async function voidDisputedDelivery(transaction, returnRequest, step) {
  transitionReturn(transaction, returnRequest, 'voided', step);
  await updateParcelCounters(transaction, returnRequest, 'closed');
  await voidCashDelivery(transaction, returnRequest.parcelId, step.note);
}

async function rejectDispute(transaction, returnRequest, step) {
  transitionReturn(transaction, returnRequest, 'rejected', step);
  await updateParcelCounters(transaction, returnRequest, 'closed');
  notifyBuyer(transaction, returnRequest, 'disputeRejected');
  notifySeller(transaction, returnRequest, 'disputeRejected');
}

const DECISION_HANDLERS = {
  approve: approveDispute,
  refund: refundDispute,
  voidDelivery: voidDisputedDelivery,
  reject: rejectDispute,
};

/** Applies the operator's final decision on an appeal, a lost parcel or an overdue return. */
export function decideDispute(context, { returnId, decision, note }) {
  throwIfProblem(findDecisionProblem({ decision, note }));
  return runReturnTransaction(context, { returnId }, async (transaction, returnRequest) => {
    if (!getOperatorDecisions(returnRequest, context.now).includes(decision)) {
      throw createStatusRefusal(returnRequest);
    }
    await DECISION_HANDLERS[decision](transaction, returnRequest, { actor: 'operator', note });
  });
}
