import { getDisputeCause } from '@fyeka/domain/returnStatus';
import { formatCode } from '@fyeka/domain/text';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../lib/dates';
import { joinDetails } from '../../lib/orderText';
import { formatRefundDestination, formatReturnSummary } from '../../lib/returnText';
import QueueCard from './QueueCard';
import QueueScreen from './QueueScreen';

export default function DisputeQueueScreen() {
  const { t } = useTranslation();

  const renderDispute = ({ item: returnRequest }) => (
    <QueueCard
      title={returnRequest.buyerName || t('returns.actor.buyer')}
      status={t(`queues.disputes.cause.${getDisputeCause(returnRequest)}.title`)}
      tone="slash"
      amount={returnRequest.refundAmount}
      details={[
        formatReturnSummary(returnRequest),
        formatRefundDestination(returnRequest),
        joinDetails([
          returnRequest.storeName,
          formatCode(returnRequest.orderNumber),
          formatTimeAgo(returnRequest.createdAt),
        ]),
      ]}
      actionLabel={t('returns.decide')}
      onAction={() => router.push(`/admin/return/${returnRequest.id}`)}
    />
  );

  return <QueueScreen name="disputes" renderItem={renderDispute} />;
}
