import { formatMoney } from '@fyeka/domain/money';
import { formatCode } from '@fyeka/domain/text';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SIZES } from '../../constants/theme';
import { formatDateTime } from '../../lib/dates';
import { formatLineTitle } from '../../lib/orderText';
import ReorderButton from '../quickOrder/ReorderButton';
import ProductPicture from '../shop/ProductPicture';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import OrderStatusPill from './OrderStatusPill';
import PayNowButton from './PayNowButton';

const ACTION_BUTTONS = { placed: PayNowButton, delivered: ReorderButton };

export default function OrderCard({ order }) {
  const { t } = useTranslation();
  const [firstLine, ...otherLines] = order.lines;
  const ActionButton = ACTION_BUTTONS[order.status];
  return (
    <Card
      onPress={() => router.push(`/orders/${order.id}`)}
      footer={ActionButton && <ActionButton key={order.id} order={order} size="small" />}
    >
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{formatCode(order.number)}</Text>
        <OrderStatusPill status={order.status} />
      </Row>
      <Row gap="md">
        <ProductPicture
          image={firstLine.image}
          categoryId={firstLine.categoryId}
          seed={firstLine.productId}
          size={SIZES.button}
        />
        <Column flex>
          <Text numberOfLines={2}>{formatLineTitle(firstLine)}</Text>
          <Text variant="caption" color="secondary">
            {otherLines.length > 0
              ? t('orders.moreLines', { count: otherLines.length })
              : t(`units.count.${firstLine.unit}`, { count: firstLine.qty })}
          </Text>
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <Text variant="caption" color="secondary">
          {formatDateTime(order.createdAt)}
        </Text>
        <Text variant="largeStrong">{formatMoney(order.total)}</Text>
      </Row>
    </Card>
  );
}
