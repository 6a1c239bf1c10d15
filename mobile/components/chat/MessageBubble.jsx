import { getLocalTime } from '@fyeka/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SHADOWS, SPACE } from '../../constants/theme';
import Icon from '../ui/Icon';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const STATUS_ICONS = { sending: 'time-outline', sent: 'checkmark', failed: 'alert-circle' };

/** Only an outbox message has a `status`. Other props are those of Touchable. */
export default function MessageBubble({ message, senderName, isOwn, ...props }) {
  const { t } = useTranslation();
  const { text, product, createdAt, status = 'sent' } = message;
  const time = getLocalTime(createdAt);
  const labelParts = [senderName, product?.title, text, time, isOwn && t(`chat.status.${status}`)];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      style={[styles.bubble, isOwn ? styles.outgoing : styles.incoming]}
      {...props}
    >
      {product && <Pill icon="pricetag-outline" label={product.title} style={styles.product} />}
      <Text variant="large" color={isOwn ? 'inverse' : 'text'}>
        {text}
      </Text>
      <Row gap="xs" justify="flex-end">
        <Text variant="caption" color={isOwn ? 'brandTint' : 'secondary'}>
          {time}
        </Text>
        {isOwn && <Icon name={STATUS_ICONS[status]} size="xs" color="brandTint" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: SPACE.xxs,
    maxWidth: '85%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  outgoing: { borderBottomRightRadius: SPACE.xs, backgroundColor: COLORS.brand },
  incoming: { borderBottomLeftRadius: SPACE.xs, backgroundColor: COLORS.surface, ...SHADOWS.card },
  product: { marginVertical: SPACE.xs },
});
