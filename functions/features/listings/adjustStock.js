import { findStockChangeProblem } from '@fyeka/domain/listing';
import { findStockHolder } from '@fyeka/domain/stock';
import { DAY_MS } from '@fyeka/domain/time';
import { deriveId } from '../../core/ids.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { changeStock } from '../stock/changeStock.js';
import { runListingTransaction } from './runListingTransaction.js';

const REQUEST_RECORD_LIFETIME_MS = 7 * DAY_MS;

/** Adds each change's `difference` to the stock, all or none. A repeated request does nothing. */
export function adjustStock(context, { productId, requestId, changes }) {
  const requestPath = `stockRequests/${deriveId(productId, requestId, changes)}`;

  return runListingTransaction(context, productId, async (transaction) => {
    if (await transaction.get(requestPath)) return;
    for (const [index, { variantId, difference }] of changes.entries()) {
      const holder = findStockHolder(await transaction.get(`products/${productId}`), variantId);
      if (!holder) throw createRefusal('variantsChanged');
      throwIfProblem(findStockChangeProblem(`changes.${index}.difference`, holder, difference));
      await changeStock(transaction, { productId, variantId }, { stock: difference });
    }
    transaction.create(requestPath, {
      deleteAt: new Date(context.now + REQUEST_RECORD_LIFETIME_MS),
    });
  });
}
