import { getDebtAmount } from '@fyeka/domain/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useSettlePayout } from '../../hooks/usePayouts';
import SettleSheet from '../queues/SettleSheet';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import FailPayoutSheet from './FailPayoutSheet';

export default function SettlePayoutSheet({ payout, onClose }) {
  const { t } = useTranslation();
  const [isFailureVisible, setIsFailureVisible] = useState(false);
  const settlePayout = useSettlePayout();
  // Live, because the operator must see a warning before sending the money, not on recording it.
  const livePayout = useLiveDocument('payouts', payout.id).data ?? payout;
  const store = useLiveDocument('stores', payout.storeId).data;
  const debt = getDebtAmount(useLiveDocument('storeBalances', payout.storeId).data);
  const payee = useLiveDocument('profiles', payout.profileId).data;

  const blockerKey =
    (livePayout.status === 'failed' && 'errors.payoutAlreadyFailed') ||
    (store?.status === 'suspended' && 'errors.payoutStoreSuspended');

  return (
    <SettleSheet
      title={t('queues.payouts.action')}
      recipientName={payout.payeeName}
      amount={payout.amount}
      mobileNumber={payout.mobileNumber}
      settledReceipt={livePayout.receipt}
      action={settlePayout}
      input={{ payoutId: payout.id }}
      disabled={Boolean(blockerKey)}
      onClose={onClose}
    >
      {blockerKey && <Notice tone="danger" icon="alert-circle-outline" message={t(blockerKey)} />}
      {debt > 0 && (
        <Notice
          tone="waiting"
          icon="warning-outline"
          message={t('queues.payouts.debt', { debt })}
        />
      )}
      {payee?.blocked && (
        <Notice tone="waiting" icon="warning-outline" message={t('queues.payouts.blocked')} />
      )}
      {livePayout.status === 'requested' && (
        <Button
          variant="link"
          label={t('queues.payouts.failure.open')}
          onPress={() => setIsFailureVisible(true)}
        />
      )}
      {isFailureVisible && (
        <FailPayoutSheet
          payout={payout}
          onClose={() => setIsFailureVisible(false)}
          onRecorded={onClose}
        />
      )}
    </SettleSheet>
  );
}
