import { Platform } from 'react-native';

import { updateDocument } from './firestore';
import { callServer } from './server';

const INBOX_PAGE_SIZE = 15;

const getInboxPath = (uid) => `profiles/${uid}/inbox`;

export const describeInbox = (uid) => ({
  collection: getInboxPath(uid),
  orderBy: [['createdAt', 'desc']],
  limit: INBOX_PAGE_SIZE,
});

export const describeUnreadItems = (uid, limit) => ({
  ...describeInbox(uid),
  where: [['read', '==', false]],
  limit,
});

/** Does not wait for the write, which Firestore queues while offline. */
export function markItemRead(uid, itemId) {
  updateDocument(getInboxPath(uid), itemId, { read: true }).catch((error) =>
    console.warn(`Inbox item ${itemId} was not marked as read.`, error),
  );
}

export async function markInboxRead() {
  const { hasMore } = await callServer('markInboxRead');
  if (hasMore) await markInboxRead();
}

export const registerDevice = (token) =>
  callServer('registerDevice', { token, platform: Platform.OS });

export const unregisterDevice = ({ token, profileId }) =>
  callServer('unregisterDevice', { token, profileId });
