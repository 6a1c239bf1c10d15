import { runTransaction } from '../../core/transaction.js';

/** Runs `work(transaction, product)` on a listing of the caller that is not deleted. */
export function runListingTransaction(context, productId, work) {
  const path = `products/${productId}`;
  const isEditable = ({ storeId, deleted }) => storeId === context.caller.storeId && !deleted;
  return runTransaction(
    context,
    async (transaction) => work(transaction, await transaction.getRequired(path, isEditable)),
    { queueKeys: [path] },
  );
}
