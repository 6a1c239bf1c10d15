import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';

async function applyBlock(transaction, { id, storeId }) {
  const store = storeId && (await transaction.get(`stores/${storeId}`));
  const isStoreSuspendedByBlock = store?.status === 'active';
  if (isStoreSuspendedByBlock) transaction.update(`stores/${storeId}`, { status: 'suspended' });
  transaction.update(`profiles/${id}`, { blocked: true, isStoreSuspendedByBlock });
}

function removeBlock(transaction, { id, storeId, isStoreSuspendedByBlock }) {
  if (isStoreSuspendedByBlock) transaction.update(`stores/${storeId}`, { status: 'active' });
  transaction.update(`profiles/${id}`, { blocked: false, isStoreSuspendedByBlock: false });
}

/**
 * Blocks or unblocks an account. A block suspends its active store; unblocking reopens only a
 * store that the block suspended. A repeated call changes nothing.
 */
export function blockAccount(context, { profileId, blocked }) {
  if (profileId === context.caller.id) throw createRefusal('cannotBlockSelf');
  const path = `profiles/${profileId}`;

  async function updateBlock(transaction) {
    const profile = await transaction.getRequired(path);
    if (profile.blocked === blocked) return;
    if (blocked) await applyBlock(transaction, profile);
    else removeBlock(transaction, profile);
  }

  return runTransaction(context, updateBlock, { queueKeys: [path] });
}
