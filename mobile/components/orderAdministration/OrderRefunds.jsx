import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RefundNotices from '../orders/RefundNotices';
import RefundSheet from '../queues/RefundSheet';
import Button from '../ui/Button';

export default function OrderRefunds({ refunds }) {
  const { t } = useTranslation();
  const [selectedRefund, setSelectedRefund] = useState(null);
  const dueRefunds = refunds.filter(({ status }) => status === 'due');
  return (
    <>
      <RefundNotices refunds={refunds} />
      {dueRefunds.map((refund) => (
        <Button
          key={refund.id}
          variant="secondary"
          size="small"
          label={t('adminOrders.settleRefund', { amount: refund.amount })}
          onPress={() => setSelectedRefund(refund)}
        />
      ))}
      {selectedRefund && (
        <RefundSheet refund={selectedRefund} onClose={() => setSelectedRefund(null)} />
      )}
    </>
  );
}
