import { formatMoney } from '@fyeka/domain/money';
import { formatPhone } from '@fyeka/domain/phone';
import { formatCode } from '@fyeka/domain/text';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import OrderStatusPill from '../orders/OrderStatusPill';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function OrderResultCard({ order }) {
  const { t } = useTranslation();
  const buyer = joinDetails([order.buyerName, order.buyerPhone && formatPhone(order.buyerPhone)]);
  return (
    <Card gap="xs" onPress={() => router.push(`/admin/order/${order.id}`)}>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{formatCode(order.number)}</Text>
        <OrderStatusPill status={order.status} />
      </Row>
      <Text>{buyer || t('adminAccounts.deleted')}</Text>
      <Row>
        <Text flex variant="caption" color="secondary">
          {joinDetails([
            formatDateTime(order.createdAt),
            t(`orders.method.${order.paymentMethod}`),
          ])}
        </Text>
        <Text variant="largeStrong">{formatMoney(order.total)}</Text>
      </Row>
    </Card>
  );
}
