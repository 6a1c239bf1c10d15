import { router } from 'expo-router';

import { describeInbox, markInboxRead, markItemRead } from '../lib/inbox';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useLivePagedList } from './useLivePagedList';
import { useUnreadDocuments } from './useUnread';

export function useInbox() {
  const { uid } = useAccount();
  const query = useLivePagedList(describeInbox(uid), { persist: 'private' });
  const unreadItems = useUnreadDocuments('inbox') ?? [];
  const loadedItems = query.data ?? [];

  // A thread's item keeps its id when a new message replaces it, so `createdAt` is compared too.
  function showAsRead(items) {
    const createdAtById = new Map(items.map(({ id, createdAt }) => [id, createdAt]));
    query.updateItems((item) =>
      createdAtById.get(item.id) === item.createdAt ? { ...item, read: true } : item,
    );
  }

  const markAllAction = useAction(async () => {
    await markInboxRead();
    showAsRead(loadedItems);
  });

  function openItem(item) {
    if (!item.read) {
      markItemRead(uid, item.id);
      showAsRead([item]);
    }
    router.push(item.link);
  }

  return {
    query,
    hasUnreadItems: unreadItems.length > 0 || loadedItems.some(({ read }) => !read),
    markAllAction,
    openItem,
  };
}
