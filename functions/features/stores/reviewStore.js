import { isStoreApplication } from '@fyeka/domain/store';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { setRole } from '../accounts/roles.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import {
  describeStoreApproved,
  describeStoreDeclined,
  describeStoreSuspended,
} from './notifications.js';

/** An application is approved or declined; only a store that was approved can be suspended. */
function getNextStatus(store, requestedStatus) {
  if (isStoreApplication(store)) return requestedStatus === 'active' ? 'active' : 'declined';
  if (requestedStatus === 'declined') throw createRefusal('storeAlreadyApproved');
  return requestedStatus;
}

/**
 * Sets a store's status and official mark. A suspended seller keeps the role.
 * `note` tells a declined applicant why.
 */
export function reviewStore(context, { storeId, note = '', ...changes }) {
  return runTransaction(context, async (transaction) => {
    const store = await transaction.getRequired(`stores/${storeId}`);
    const owner = await transaction.getRequired(`profiles/${store.ownerId}`);
    const status = getNextStatus(store, changes.status);
    if (owner.blocked && status === 'active') throw createRefusal('storeOwnerBlocked');
    transaction.update(`stores/${storeId}`, { ...changes, status });
    if (status === store.status) return;

    if (status === 'active') {
      setRole(transaction, owner, 'seller', true);
      notifyProfile(transaction, owner.id, describeStoreApproved(store));
    } else if (status === 'declined') {
      transaction.update(`storeContacts/${storeId}`, { declineNote: note });
      notifyProfile(transaction, owner.id, describeStoreDeclined(store));
    } else {
      notifyProfile(transaction, owner.id, describeStoreSuspended(store));
    }
  });
}
