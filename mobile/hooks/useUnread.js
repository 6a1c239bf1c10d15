import { describeUnreadThreads } from '../lib/chat';
import { describeUnreadItems } from '../lib/inbox';
import { useResolvedUid } from './useAccount';
import { useCanStartBackgroundWork } from './useCanStartBackgroundWork';
import { useLiveList } from './useLiveList';

const MAX_BADGE_COUNT = 9;

const QUERY_BUILDERS = { chat: describeUnreadThreads, inbox: describeUnreadItems };

/**
 * Listens, after the first paint, to at most 10 unread threads or inbox items.
 * @param {'chat' | 'inbox'} source
 */
export function useUnreadDocuments(source) {
  const uid = useResolvedUid();
  const listQuery = uid && QUERY_BUILDERS[source](uid, MAX_BADGE_COUNT + 1);
  return useLiveList(listQuery, { enabled: useCanStartBackgroundWork() }).data;
}

/** The value of a Badge for `source`: a count, or '9+'. */
export function useUnreadBadge(source) {
  const unreadCount = useUnreadDocuments(source)?.length ?? 0;
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount;
}
