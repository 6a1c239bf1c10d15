import { getDisputeCause } from '@fyeka/domain/returnStatus';
import { formatCode } from '@fyeka/domain/text';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { formatTimeAgo } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import { formatRefundDestination, formatReturnSummary } from '../../lib/returnText';
import QueueCard from './QueueCard';
import QueueScreen from './QueueScreen';

function DisputeCard({ returnRequest }) {
  const { t } = useTranslation();
  const mobileNumber = useDocument('returnContacts', returnRequest.id).data?.mobileNumber;
  return (
    <QueueCard
      title={returnRequest.buyerName || t('returns.actor.buyer')}
      status={t(`queues.disputes.cause.${getDisputeCause(returnRequest)}.title`)}
      tone="slash"
      amount={returnRequest.refundAmount}
      details={[
        formatReturnSummary(returnRequest),
        formatRefundDestination({ ...returnRequest, mobileNumber }),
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
}

const renderDispute = ({ item }) => <DisputeCard returnRequest={item} />;

export default function DisputeQueueScreen() {
  return <QueueScreen name="disputes" renderItem={renderDispute} />;
}
