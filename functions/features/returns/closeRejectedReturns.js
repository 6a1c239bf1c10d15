import { processDocuments } from '../../core/documents.js';
import { runReturnTransaction, updateParcelCounters } from './returnState.js';

async function closeRejectedReturn(transaction, returnRequest) {
  if (returnRequest.appealDeadline === null) return;
  transaction.update(`returns/${returnRequest.id}`, { isOpen: false, appealDeadline: null });
  await updateParcelCounters(transaction, returnRequest, 'closed');
}

/** Closes the rejections that were not appealed in time, which unblocks their parcels' funds. */
export function closeRejectedReturns(context) {
  const query = context.db.collection('returns').where('appealDeadline', '<=', context.now);
  return processDocuments(query, ({ id }) =>
    runReturnTransaction(context, { returnId: id }, closeRejectedReturn),
  );
}
