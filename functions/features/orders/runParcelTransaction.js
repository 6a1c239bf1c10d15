import { getDocument } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';
import { runOrderTransaction } from './runOrderTransaction.js';

/** Like `runOrderTransaction`, for one parcel of the order: runs `work(transaction, parcel)`. */
export async function runParcelTransaction(context, { parcelId, isAccessible, movesStock }, work) {
  const path = `parcels/${parcelId}`;
  const parcel = await getDocument(context.db, path);
  if (!parcel || !isAccessible(parcel)) throw createRefusal('notFound');
  return runOrderTransaction(
    context,
    { orderId: parcel.orderId, movesStock },
    async (transaction) => work(transaction, await transaction.get(path)),
  );
}
