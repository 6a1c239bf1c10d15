import { MAX_NEW_THREADS_PER_HOUR } from '@fyeka/domain/chat';
import { isStoreApplication } from '@fyeka/domain/store';
import { HOUR_MS } from '@fyeka/domain/time';
import { deriveId } from '../../core/ids.js';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { getDisplayFields } from './threads.js';

/** A shopper and a store share one thread. Neither side lists it before its first message. */
async function findOrCreateThread(transaction, shopper, store) {
  const threadId = deriveId(shopper.id, store.id);
  if (await transaction.get(`threads/${threadId}`)) return { threadId };

  await consumeRateLimit(transaction, {
    key: `newThreads:${transaction.context.caller.id}`,
    limit: MAX_NEW_THREADS_PER_HOUR,
    windowMs: HOUR_MS,
  });
  transaction.create(`threads/${threadId}`, {
    shopperId: shopper.id,
    storeId: store.id,
    sellerId: store.ownerId,
    participantIds: [shopper.id, store.ownerId],
    ...getDisplayFields(shopper, store),
    productId: null,
    product: null,
    lastMessage: null,
    lastMessageAt: null,
    messageCount: 0,
    unreadProfileId: null,
    unreadCount: 0,
    blockedBy: [],
    createdAt: transaction.now,
  });
  return { threadId };
}

/** A suspended store can be contacted, because its open orders continue. */
export function openStoreThread(context, { storeId }) {
  return runTransaction(context, async (transaction) => {
    const isApproved = (candidate) => !isStoreApplication(candidate);
    const store = await transaction.getRequired(`stores/${storeId}`, isApproved);
    if (store.ownerId === context.caller.id) throw createRefusal('ownStoreChat');
    return findOrCreateThread(transaction, context.caller, store);
  });
}

/** A seller can start a thread only with the buyer of one of their parcels. */
export function openBuyerThread(context, { parcelId }) {
  return runTransaction(context, async (transaction) => {
    const isOwnParcel = ({ sellerId }) => sellerId === context.caller.id;
    const parcel = await transaction.getRequired(`parcels/${parcelId}`, isOwnParcel);
    const [buyer, store] = await transaction.getAll([
      `profiles/${parcel.profileId}`,
      `stores/${parcel.storeId}`,
    ]);
    if (!buyer) throw createRefusal('recipientDeleted');
    return findOrCreateThread(transaction, buyer, store);
  });
}
