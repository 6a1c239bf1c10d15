import { formatPhone } from '@fyeka/domain/phone';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/dates';
import ListItem from '../ui/ListItem';
import AmountStatus from './AmountStatus';

export default function PayoutRow({ payout }) {
  const { t } = useTranslation();
  const { mobileNumber, amount, status, receipt, note, closedAt, createdAt } = payout;
  const details = [
    formatDate(closedAt ?? createdAt),
    receipt && t('payouts.receipt', { receipt }),
    note,
  ];
  return (
    <ListItem
      title={formatPhone(mobileNumber)}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={<AmountStatus amount={amount} status={status} />}
    />
  );
}
