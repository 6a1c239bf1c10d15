import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import QueueCard from '../queues/QueueCard';
import QueueScreen from '../queues/QueueScreen';
import SettlePayoutSheet from './SettlePayoutSheet';

export default function PayoutQueueScreen() {
  const { t } = useTranslation();
  const [selectedPayout, setSelectedPayout] = useState(null);

  const renderPayout = ({ item: payout }) => (
    <QueueCard
      title={payout.storeName ?? payout.payeeName}
      status={t(payout.storeId ? 'queues.payouts.seller' : 'queues.payouts.earner')}
      tone={payout.storeId ? 'brand' : 'success'}
      amount={payout.amount}
      details={[
        t('queues.payouts.destination', { phone: payout.mobileNumber }),
        joinDetails([payout.storeId && payout.payeeName, formatTimeAgo(payout.createdAt)]),
      ]}
      actionLabel={t('queues.payouts.action')}
      onAction={() => setSelectedPayout(payout)}
    />
  );

  return (
    <QueueScreen name="payouts" renderItem={renderPayout}>
      {selectedPayout && (
        <SettlePayoutSheet payout={selectedPayout} onClose={() => setSelectedPayout(null)} />
      )}
    </QueueScreen>
  );
}
