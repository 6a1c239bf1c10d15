import { getAdvanceAmount } from '@fyeka/domain/settlement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useSettleRefund } from '../../hooks/useSettlements';
import { joinDetails } from '../../lib/joinDetails';
import { formatRefundDestination } from '../../lib/returnText';
import SwitchRow from '../ui/form/SwitchRow';
import Notice from '../ui/Notice';
import SettleSheet from './SettleSheet';

export default function RefundSheet({ refund, onClose }) {
  const { t } = useTranslation();
  const { id, buyerName, amount, mobileNumber, providerRef, contactPhone } = refund;
  const [confirmAdvance, setConfirmAdvance] = useState(false);
  const settleRefund = useSettleRefund();
  const liveRefund = useLiveDocument('refunds', id);
  const storeBalance = useLiveDocument(
    'storeBalances',
    refund.paymentMethod === 'cod' ? refund.storeId : null,
  );
  const advanceAmount = getAdvanceAmount(refund, storeBalance.data);

  return (
    <SettleSheet
      title={t('queues.refunds.action')}
      recipientName={buyerName}
      amount={amount}
      mobileNumber={mobileNumber}
      settledReceipt={liveRefund.data?.receipt}
      action={settleRefund}
      input={{ refundId: id, confirmAdvance }}
      disabled={advanceAmount > 0 && !confirmAdvance}
      onClose={onClose}
    >
      {!mobileNumber && (
        <Notice
          tone="transit"
          icon="card-outline"
          title={formatRefundDestination(refund)}
          message={joinDetails([
            providerRef && t('queues.refunds.paymentReference', { reference: providerRef }),
            contactPhone && t('queues.buyerPhone', { phone: contactPhone }),
          ])}
        />
      )}
      {advanceAmount > 0 && (
        <>
          <Notice
            tone="waiting"
            icon="warning-outline"
            message={t('queues.refunds.uncovered', { amount: advanceAmount })}
          />
          <SwitchRow
            label={t('queues.refunds.advance', { amount: advanceAmount })}
            value={confirmAdvance}
            onChange={setConfirmAdvance}
          />
        </>
      )}
    </SettleSheet>
  );
}
