import { findStoreNameProblem } from '@fyeka/domain/store';
import { generateId } from '../../core/ids.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';

/** Creates the caller's application, or replaces one that was declined. */
export function applyForStore(context, { name, region, phone }) {
  throwIfProblem(findStoreNameProblem(name));
  const ownerId = context.caller.id;

  async function createStore(transaction) {
    const owner = await transaction.get(`profiles/${ownerId}`);
    const existingStore = owner.storeId && (await transaction.get(`stores/${owner.storeId}`));
    if (existingStore && existingStore.status !== 'declined') throw createRefusal('storeExists');

    const storeId = owner.storeId ?? generateId();
    transaction.set(`stores/${storeId}`, {
      ownerId,
      name,
      region,
      status: 'pending',
      isOfficial: false,
      brand: null,
      logo: null,
      banner: null,
      createdAt: transaction.now,
    });
    // A store is public, so its phone number has its own document.
    transaction.set(`storeContacts/${storeId}`, { ownerId, phone });
    transaction.update(`profiles/${ownerId}`, { storeId });
    return { storeId };
  }

  return runTransaction(context, createStore, { queueKeys: [`profiles/${ownerId}`] });
}
