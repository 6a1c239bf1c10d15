import { getRequiredDocument } from '../../core/documents.js';
import { runOrderTransaction } from './runOrderTransaction.js';

/** Like `runOrderTransaction`, for one parcel of the order: runs `work(transaction, parcel)`. */
export async function runParcelTransaction(context, { parcelId, isAccessible, movesStock }, work) {
  const path = `parcels/${parcelId}`;
  const parcel = await getRequiredDocument(context.db, path, isAccessible);
  return runOrderTransaction(
    context,
    { orderId: parcel.orderId, movesStock },
    async (transaction) => work(transaction, await transaction.get(path)),
  );
}
