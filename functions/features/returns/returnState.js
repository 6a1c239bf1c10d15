import { indexById } from '@fyeka/domain/collections';
import { getReturnState } from '@fyeka/domain/returnStatus';
import { getRequiredDocument } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';
import { refreshOrder, transitionParcel } from '../orders/orderState.js';
import { runOrderTransaction } from '../orders/runOrderTransaction.js';

// How each event changes a parcel's open and returned counters, per unit of the return.
const COUNTER_DELTAS = {
  opened: { open: 1, returned: 0 },
  closed: { open: -1, returned: 0 },
  received: { open: -1, returned: 1 },
};

/** Like `runOrderTransaction`, for one return: runs `work(transaction, returnRequest)`. */
export async function runReturnTransaction(context, { returnId, isAccessible }, work) {
  const path = `returns/${returnId}`;
  const returnRequest = await getRequiredDocument(context.db, path, isAccessible);
  return runOrderTransaction(context, { orderId: returnRequest.orderId }, async (transaction) =>
    work(transaction, await transaction.get(path)),
  );
}

export function createStatusRefusal({ status }) {
  return createRefusal('returnStatusChanged', { status });
}

/**
 * Moves `returnRequest` to `status`, appends the step to its timeline and returns the result.
 * @param {{ actor: 'buyer' | 'seller' | 'operator' | 'system', note?: string }} step
 */
export function transitionReturn(transaction, returnRequest, status, { actor, note = '' }) {
  const { now } = transaction;
  const changes = {
    ...getReturnState(status, actor, now),
    timeline: [...returnRequest.timeline, { status, actor, note, at: now }],
  };
  transaction.update(`returns/${returnRequest.id}`, changes);
  return { ...returnRequest, ...changes };
}

/**
 * Applies `event` to the counters of the return's parcel, which block the seller's funds and
 * the commission, and refreshes the order.
 * @param {'opened' | 'closed' | 'received'} event
 */
export async function updateParcelCounters(transaction, returnRequest, event) {
  const delta = COUNTER_DELTAS[event];
  const path = `parcels/${returnRequest.parcelId}`;
  const parcel = await transaction.get(path);
  const returnLines = indexById(returnRequest.lines);
  const lines = parcel.lines.map((line) => {
    const qty = returnLines[line.id]?.qty ?? 0;
    return {
      ...line,
      openReturnQty: line.openReturnQty + delta.open * qty,
      returnedQty: line.returnedQty + delta.returned * qty,
    };
  });
  transaction.update(path, { lines, openReturnCount: parcel.openReturnCount + delta.open });
  if (lines.every((line) => line.returnedQty === line.qty)) {
    transitionParcel(transaction, parcel, 'returned');
  }
  await refreshOrder(transaction, parcel.orderId);
}
