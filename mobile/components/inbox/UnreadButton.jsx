import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useUnreadBadge } from '../../hooks/useUnread';
import IconButton from '../ui/IconButton';

const SOURCES = {
  chat: { href: '/chat', icon: 'chatbubble-outline', labelKey: 'chat.title' },
  inbox: { href: '/inbox', icon: 'notifications-outline', labelKey: 'inbox.title' },
};

/** A header button that opens `source` and shows its unread count. */
export default function UnreadButton({ source, variant }) {
  const { t } = useTranslation();
  const badge = useUnreadBadge(source);
  const { href, icon, labelKey } = SOURCES[source];
  return (
    <IconButton
      variant={variant}
      icon={icon}
      label={t(labelKey)}
      badge={badge}
      onPress={() => router.push(href)}
    />
  );
}
