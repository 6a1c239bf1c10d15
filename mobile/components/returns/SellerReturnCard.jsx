import { hasRefund } from '@fyeka/domain/returnStatus';
import { formatCode } from '@fyeka/domain/text';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import { formatLineTitle } from '../../lib/orderText';
import { formatReturnSummary } from '../../lib/returnText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';
import ReturnStatusPill from './ReturnStatusPill';
import { RETURN_STATUS_STYLES } from './statusStyles';

const ACTION_TEXT_KEYS = { requested: 'returns.decide', approved: 'returns.receive.action' };

export default function SellerReturnCard({ returnRequest }) {
  const { t } = useTranslation();
  const { id, orderNumber, status, lines, refundAmount, createdAt } = returnRequest;
  const actionTextKey = ACTION_TEXT_KEYS[status];
  const openReturn = () => router.push(`/seller/return/${id}`);

  return (
    <Card
      edge={RETURN_STATUS_STYLES[status].tone}
      gap="xxs"
      onPress={openReturn}
      footer={
        actionTextKey && (
          <Button variant="secondary" size="small" label={t(actionTextKey)} onPress={openReturn} />
        )
      }
    >
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">
          {t('returns.seller.cardTitle', { number: formatCode(orderNumber) })}
        </Text>
        <ReturnStatusPill status={status} />
      </Row>
      <Text numberOfLines={1}>{joinDetails(lines.map(formatLineTitle))}</Text>
      <Text variant="caption" color="secondary">
        {joinDetails([formatReturnSummary(returnRequest), formatTimeAgo(createdAt)])}
      </Text>
      {hasRefund(returnRequest) && (
        <Text variant="bodyStrong">{t('returns.seller.refund', { amount: refundAmount })}</Text>
      )}
    </Card>
  );
}
