import { canAppealReturn, findAppealProblem } from '@fyeka/domain/returnStatus';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { notifySeller } from './notifications.js';
import {
  createStatusRefusal,
  runReturnTransaction,
  transitionReturn,
  updateParcelCounters,
} from './returnState.js';

function runBuyerTransaction(context, returnId, work) {
  const isAccessible = ({ profileId }) => profileId === context.caller.id;
  return runReturnTransaction(context, { returnId, isAccessible }, work);
}

export function withdrawReturn(context, { returnId }) {
  return runBuyerTransaction(context, returnId, async (transaction, returnRequest) => {
    if (returnRequest.status === 'withdrawn') return;
    if (!returnRequest.isOpen) throw createStatusRefusal(returnRequest);

    transitionReturn(transaction, returnRequest, 'withdrawn', { actor: 'buyer' });
    await updateParcelCounters(transaction, returnRequest, 'closed');
    notifySeller(transaction, returnRequest, 'returnWithdrawn');
  });
}

/** Escalates a seller's rejection to the operator. */
export function appealReturn(context, { returnId, note }) {
  throwIfProblem(findAppealProblem({ note }));
  return runBuyerTransaction(context, returnId, (transaction, returnRequest) => {
    if (returnRequest.status === 'disputed') return;
    if (returnRequest.status !== 'rejected') throw createStatusRefusal(returnRequest);
    if (!canAppealReturn(returnRequest, context.now)) throw createRefusal('appealClosed');

    transitionReturn(transaction, returnRequest, 'disputed', { actor: 'buyer', note });
    notifySeller(transaction, returnRequest, 'returnAppealed');
  });
}
