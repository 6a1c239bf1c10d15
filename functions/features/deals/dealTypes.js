import { findSaleProductProblem } from '@fyeka/domain/flashSales';
import { syncFlashWindow } from './flashWindows.js';

/** Returns a problem unless a sale with `terms` can run on its product as it is now. */
export async function findSaleProblem(transaction, terms) {
  const product = await transaction.get(`products/${terms.productId}`);
  const store = product && (await transaction.get(`stores/${product.storeId}`));
  if (!product?.active || store.status !== 'active') {
    return { reason: 'saleProductUnavailable', field: 'productId' };
  }
  return findSaleProductProblem(product, terms);
}

/**
 * How flash sales and vouchers differ, by collection.
 * - `keyField`: two deals with the same value cannot overlap.
 * - `findProblem`: checked again before each day of a repeat.
 * - `afterWrite`: runs when a deal is created or stopped.
 */
export const DEAL_TYPES = {
  flashSales: {
    keyField: 'productId',
    counterField: 'qtySold',
    overlapReason: 'saleOverlap',
    findProblem: findSaleProblem,
    afterWrite: syncFlashWindow,
  },
  vouchers: { keyField: 'code', counterField: 'used', overlapReason: 'voucherCodeOverlap' },
};
