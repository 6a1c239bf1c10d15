import { findCancellationProblems } from '@fyeka/domain/fulfilment';
import { getCancelReasons, isUnshipped } from '@fyeka/domain/orderStatus';
import { isOperator } from '../../core/callable.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { cancelParcels } from '../orders/cancelParcels.js';
import { loadOrder } from '../orders/orderState.js';
import { runParcelTransaction } from '../orders/runParcelTransaction.js';

/** Cancels an unshipped parcel, or closes a shipped one as lost or refused. */
export function cancelParcel(context, { parcelId, reason, note, restock }) {
  const [problem] = findCancellationProblems({ reason, restock, note });
  throwIfProblem(problem);

  const { caller } = context;
  const isAccessible = (parcel) => parcel.sellerId === caller.id || isOperator(caller);

  return runParcelTransaction(context, { parcelId, isAccessible }, async (transaction, parcel) => {
    if (!getCancelReasons(parcel).includes(reason)) {
      throw createRefusal('parcelStatusChanged', { status: parcel.status });
    }
    // An order is paid once, for its total, so an unpaid one cannot lose just one parcel.
    const { parcels } = await loadOrder(transaction, parcel.orderId);
    await cancelParcels(transaction, parcel.status === 'placed' ? parcels : [parcel], {
      actor: parcel.sellerId === caller.id ? 'seller' : 'operator',
      reason,
      note,
      causeParcelId: parcel.id,
      restock: isUnshipped(parcel) || restock,
    });
  });
}
