import { findStoreNameProblem } from '@fyeka/domain/store';
import { checkMediaUrls } from '../../core/mediaUrls.js';
import { throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { replacePhotos } from '../media/photoReferences.js';

/** Saves the details that a seller may change. Status and the official mark are the operator's. */
export function saveStore(context, { phone, ...changes }) {
  throwIfProblem(findStoreNameProblem(changes.name));
  const { storeId } = context.caller;

  return runTransaction(context, async (transaction) => {
    const store = await transaction.getRequired(`stores/${storeId}`);
    for (const field of ['logo', 'banner']) {
      const urls = [changes[field]].filter(Boolean);
      const previousUrls = [store[field]].filter(Boolean);
      checkMediaUrls(context.config, urls, field);
      await replacePhotos(transaction, { previousUrls, urls, field });
    }
    transaction.update(`stores/${storeId}`, changes);
    transaction.update(`storeContacts/${storeId}`, { phone });
  });
}
