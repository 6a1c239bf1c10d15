import { getUnreadCount } from '@fyeka/domain/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  describeMessages,
  describeThreads,
  markThreadRead,
  openThread,
  setThreadBlocked,
} from '../lib/chat';
import { buildMessageRows, isMessageLoaded } from '../lib/messageRows';
import { removeFromOutbox, useChatStore } from '../store/chatStore';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useLiveDocument } from './useLiveDocument';
import { useLivePagedList } from './useLivePagedList';
import { useServerQuery } from './useServerQuery';

export function useThreads() {
  const { uid } = useAccount();
  return useLivePagedList(describeThreads(uid), { persist: 'private' });
}

export const useThread = (threadId) => useLiveDocument('threads', threadId, { persist: 'private' });

/** A query for the `{ threadId }` of `target`, which has a `storeId` or a `parcelId`. */
export function useThreadLookup(target) {
  return useServerQuery(['threads', 'lookup', target], () => openThread(target), {
    staleTime: Infinity,
  });
}

export const useSetThreadBlocked = () => useAction(setThreadBlocked);

/** A paged query for the rows of `buildMessageRows`. */
export function useMessageRows(threadId) {
  const query = useLivePagedList(describeMessages(threadId), { persist: 'private' });
  const messages = query.data;
  const outgoingMessages = useChatStore(
    useShallow(({ outbox }) => outbox.filter((message) => message.threadId === threadId)),
  );

  useEffect(() => {
    if (!messages) return;
    for (const message of outgoingMessages) {
      if (isMessageLoaded(message, messages)) removeFromOutbox(message.id);
    }
  }, [messages, outgoingMessages]);

  const rows = useMemo(
    () => messages && buildMessageRows(messages, outgoingMessages),
    [messages, outgoingMessages],
  );
  return { ...query, data: rows };
}

/** Marks the messages of `thread` as read while the user can see them. */
export function useMarkThreadRead(thread) {
  const { uid } = useAccount();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const { id: threadId, messageCount: sequence } = thread;
  const shouldMark = getUnreadCount(thread, uid) > 0 && isFocused && isAppActive && isOnline;

  useEffect(() => {
    if (!shouldMark) return;
    markThreadRead({ threadId, sequence }).catch((error) =>
      console.warn(`Thread ${threadId} was not marked as read.`, error),
    );
  }, [shouldMark, threadId, sequence]);
}
