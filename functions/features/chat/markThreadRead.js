import { getUnreadCount } from '@fyeka/domain/chat';
import { getThreadInboxItemId } from './notifications.js';
import { runThreadTransaction } from './threads.js';

/** Marks the messages up to `sequence` as read. Any that arrived after it stay unread. */
export function markThreadRead(context, { threadId, sequence }) {
  const readerId = context.caller.id;

  return runThreadTransaction(context, threadId, async (transaction, thread) => {
    const previousCount = getUnreadCount(thread, readerId);
    const laterMessageCount = Math.max(0, thread.messageCount - sequence);
    const unreadCount = Math.min(previousCount, laterMessageCount);
    if (unreadCount < previousCount) {
      const unreadProfileId = unreadCount > 0 ? readerId : null;
      transaction.update(`threads/${threadId}`, { unreadCount, unreadProfileId });
    }
    if (unreadCount > 0) return;

    const itemPath = `profiles/${readerId}/inbox/${getThreadInboxItemId(thread)}`;
    const inboxItem = await transaction.get(itemPath);
    if (inboxItem && !inboxItem.read) transaction.update(itemPath, { read: true });
  });
}
