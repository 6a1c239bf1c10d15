import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';

/** Makes the product's `flashWindows` agree with `sale`, and drops the windows that have ended. */
export async function syncFlashWindow(transaction, { id, productId, startAt, endAt }) {
  const productPath = `products/${productId}`;
  const product = await transaction.get(productPath);
  const otherWindows = product.flashWindows.filter((window) => window.id !== id);
  const flashWindows = [...otherWindows, { id, startAt, endAt }]
    .filter((window) => window.endAt > transaction.now)
    .sort((first, second) => first.startAt - second.startAt);
  transaction.update(productPath, { flashWindows });
  transaction.update(`flashSales/${id}`, { hasWindow: endAt > transaction.now });
}

/** Removes ended sales from their products. */
export function pruneFlashWindows(context) {
  const query = context.db
    .collection('flashSales')
    .where('hasWindow', '==', true)
    .where('endAt', '<=', context.now);
  return processDocuments(query, (sale) =>
    runTransaction(context, (transaction) => syncFlashWindow(transaction, sale), {
      queueKeys: [`products/${sale.productId}`],
    }),
  );
}
