import { getUnreadCount } from '@fyeka/domain/chat';
import { useTranslation } from 'react-i18next';

import { SIZES } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { formatThreadTime, getOtherParticipant } from '../../lib/chat';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import ListItem from '../ui/ListItem';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ThreadRow({ thread, onPress }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { name, picture } = getOtherParticipant(thread, uid);
  const { senderId, text } = thread.lastMessage;
  const preview = senderId === uid ? t('chat.ownPreview', { text }) : text;
  const time = formatThreadTime(thread.lastMessageAt);
  const unreadCount = getUnreadCount(thread, uid);
  const unreadLabel = unreadCount > 0 && t('chat.unreadCount', { count: unreadCount });

  return (
    <ListItem
      leading={<Avatar name={name} source={picture} size={SIZES.field} />}
      title={name}
      subtitle={preview}
      numberOfLines={1}
      chevron={false}
      label={[name, unreadLabel, preview, time].filter(Boolean).join(', ')}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="caption" color="secondary">
            {time}
          </Text>
          <Row gap="xs">
            {thread.blockedBy.includes(uid) && <Icon name="ban" size="sm" color="secondary" />}
            <Badge count={unreadCount} />
          </Row>
        </Column>
      }
      onPress={onPress}
    />
  );
}
