import { useUnreadBadge } from '../../hooks/useUnread';
import Badge from '../ui/Badge';

/** `source` is 'chat' or 'inbox'. */
export default function UnreadBadge({ source }) {
  return <Badge count={useUnreadBadge(source)} />;
}
