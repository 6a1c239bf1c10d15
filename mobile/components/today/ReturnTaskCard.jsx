import { sumBy } from '@fyeka/domain/collections';
import { formatCode } from '@fyeka/domain/text';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../lib/dates';
import { joinDetails } from '../../lib/orderText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ReturnTaskCard({ returnRequest }) {
  const { t } = useTranslation();
  const { id, orderNumber, lines, photos, refundAmount, createdAt } = returnRequest;
  return (
    <Card
      edge="waiting"
      gap="xxs"
      footer={
        <Button
          variant="secondary"
          size="small"
          label={t('today.return.decide')}
          onPress={() => router.push(`/seller/return/${id}`)}
        />
      }
    >
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{formatCode(orderNumber)}</Text>
        <Pill label={t('today.return.status')} tone="waiting" />
      </Row>
      <Text variant="caption" color="secondary">
        {joinDetails([
          t('today.return.itemCount', { count: sumBy(lines, (line) => line.qty) }),
          photos.length > 0 && t('today.return.photoCount', { count: photos.length }),
          formatTimeAgo(createdAt),
        ])}
      </Text>
      <Text variant="bodyStrong">{t('today.return.refund', { amount: refundAmount })}</Text>
    </Card>
  );
}
