import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { setRole } from '../accounts/roles.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { describeStoreApproved, describeStoreSuspended } from './notifications.js';

/** Approves or suspends a store, and sets its official mark. A suspended seller keeps the role. */
export function reviewStore(context, { storeId, ...changes }) {
  return runTransaction(context, async (transaction) => {
    const store = await transaction.getRequired(`stores/${storeId}`);
    const owner = await transaction.getRequired(`profiles/${store.ownerId}`);
    if (owner.blocked && changes.status === 'active') throw createRefusal('storeOwnerBlocked');
    transaction.update(`stores/${storeId}`, changes);
    if (changes.status === store.status) return;

    if (changes.status === 'active') {
      setRole(transaction, owner, 'seller', true);
      notifyProfile(transaction, owner.id, describeStoreApproved(store));
    } else {
      notifyProfile(transaction, owner.id, describeStoreSuspended(store));
    }
  });
}
