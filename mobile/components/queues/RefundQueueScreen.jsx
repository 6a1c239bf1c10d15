import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import { formatOrderTitle } from '../../lib/orderText';
import { formatRefundDestination } from '../../lib/returnText';
import QueueCard from './QueueCard';
import QueueScreen from './QueueScreen';
import RefundSheet from './RefundSheet';

export default function RefundQueueScreen() {
  const { t } = useTranslation();
  const [selectedRefund, setSelectedRefund] = useState(null);

  const renderRefund = ({ item: refund }) => (
    <QueueCard
      title={refund.buyerName || t('returns.actor.buyer')}
      status={t(`orders.refunds.cause.${refund.cause}`)}
      tone="waiting"
      amount={refund.amount}
      details={[
        formatRefundDestination(refund),
        joinDetails([formatOrderTitle(refund.orderNumber), formatTimeAgo(refund.createdAt)]),
      ]}
      actionLabel={t('queues.refunds.action')}
      onAction={() => setSelectedRefund(refund)}
    />
  );

  return (
    <QueueScreen name="refunds" renderItem={renderRefund}>
      {selectedRefund && (
        <RefundSheet refund={selectedRefund} onClose={() => setSelectedRefund(null)} />
      )}
    </QueueScreen>
  );
}
