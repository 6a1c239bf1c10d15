import { findDecisionProblem } from '@fyeka/domain/returnStatus';
import { throwIfProblem } from '../../core/refusal.js';
import { acceptReturn } from './acceptReturn.js';
import { notifyBuyer } from './notifications.js';
import { createStatusRefusal, runReturnTransaction, transitionReturn } from './returnState.js';

const OUTCOMES = {
  approve: { status: 'approved', notificationKind: 'returnApproved' },
  reject: { status: 'rejected', notificationKind: 'returnRejected' },
};

function runSellerTransaction(context, returnId, work) {
  const isAccessible = ({ sellerId }) => sellerId === context.caller.id;
  return runReturnTransaction(context, { returnId, isAccessible }, work);
}

/** Approves or rejects a requested return. A rejected one stays open for the appeal period. */
export function decideReturn(context, { returnId, decision, note }) {
  throwIfProblem(findDecisionProblem({ decision, note }));
  const { status, notificationKind } = OUTCOMES[decision];

  return runSellerTransaction(context, returnId, (transaction, returnRequest) => {
    if (returnRequest.status === status) return;
    if (returnRequest.status !== 'requested') throw createStatusRefusal(returnRequest);

    transitionReturn(transaction, returnRequest, status, { actor: 'seller', note });
    notifyBuyer(transaction, returnRequest, notificationKind);
  });
}

export function receiveReturn(context, { returnId, restock }) {
  return runSellerTransaction(context, returnId, async (transaction, returnRequest) => {
    const isRepeatedCall = returnRequest.restocked === restock;
    if (isRepeatedCall) return;
    if (returnRequest.status !== 'approved') throw createStatusRefusal(returnRequest);

    await acceptReturn(transaction, returnRequest, { actor: 'seller', restock });
  });
}
