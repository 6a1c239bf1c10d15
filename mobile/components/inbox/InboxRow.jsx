import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS } from '../../constants/theme';
import { formatTimeAgo } from '../../lib/dates';
import ListItem from '../ui/ListItem';
import Text from '../ui/Text';

const DOT_SIZE = 10;

const TOPIC_STYLES = {
  orders: { icon: 'cube-outline', tone: 'brand' },
  messages: { icon: 'chatbubble-outline', tone: 'transit' },
  slash: { icon: 'cut-outline', tone: 'slash' },
  money: { icon: 'wallet-outline', tone: 'success' },
  marketing: { icon: 'pricetag-outline', tone: 'waiting' },
};

export default function InboxRow({ item, onPress }) {
  const { t, i18n } = useTranslation();
  const { title, body } = item.text[i18n.language];
  const { icon, tone } = TOPIC_STYLES[item.topic];
  const time = formatTimeAgo(item.createdAt);
  return (
    <ListItem
      icon={icon}
      tone={item.read ? 'neutral' : tone}
      title={title}
      subtitle={
        <>
          <Text variant="caption">{body}</Text>
          {`\n${time}`}
        </>
      }
      chevron={false}
      label={[!item.read && t('inbox.unread'), title, body, time].filter(Boolean).join(', ')}
      trailing={<View style={[styles.dot, !item.read && styles.unreadDot]} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round },
  unreadDot: { backgroundColor: COLORS.brand },
});
