import { getLocalTime } from '@fyeka/domain/time';
import { t } from 'i18next';

import { formatDay, isToday } from './dates';
import { resolveMediaUrl } from './mediaUrls';
import { callServer } from './server';

const THREAD_PAGE_SIZE = 15;
const MESSAGE_PAGE_SIZE = 25;
const SEND_TIMEOUT_MS = 20_000;

export const describeThreads = (uid) => ({
  collection: 'threads',
  where: [
    ['participantIds', 'array-contains', uid],
    ['lastMessageAt', '>', 0],
  ],
  orderBy: [['lastMessageAt', 'desc']],
  limit: THREAD_PAGE_SIZE,
});

export const describeUnreadThreads = (uid, limit) => ({
  collection: 'threads',
  where: [
    ['participantIds', 'array-contains', uid],
    ['unreadProfileId', '==', uid],
  ],
  limit,
});

export const describeMessages = (threadId) => ({
  collection: `threads/${threadId}/messages`,
  orderBy: [['sequence', 'desc']],
  limit: MESSAGE_PAGE_SIZE,
});

/** Resolves to `{ threadId }`: of the store `storeId`, or of the buyer of `parcelId`. */
export function openThread({ storeId, parcelId }) {
  return parcelId
    ? callServer('openBuyerThread', { parcelId })
    : callServer('openStoreThread', { storeId });
}

export const sendMessage = (input) =>
  callServer('sendMessage', input, { timeoutMs: SEND_TIMEOUT_MS });
export const markThreadRead = (input) => callServer('markThreadRead', input);
export const setThreadBlocked = (input) => callServer('setThreadBlocked', input);

/** The other side of `thread` as `uid` sees it. */
export function getOtherParticipant(thread, uid) {
  return uid === thread.shopperId
    ? { isStore: true, name: thread.storeName, picture: resolveMediaUrl(thread.storeLogo) }
    : { isStore: false, name: thread.shopperName || t('chat.customer') };
}

/** The clock time of a `timestamp` today, or else its day. Both fit beside a message preview. */
export function formatThreadTime(timestamp) {
  return isToday(timestamp) ? getLocalTime(timestamp) : formatDay(timestamp);
}
