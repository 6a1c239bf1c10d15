import { useTranslation } from 'react-i18next';

import { formatDayAndMonth } from '../../lib/dates';
import AmountStatus from '../payouts/AmountStatus';
import Avatar from '../ui/Avatar';
import ListItem from '../ui/ListItem';

function getStage({ status, hasOpenReturn, confirmAt }) {
  if (status === 'void') return 'void';
  if (status !== 'pending') return 'confirmed';
  if (hasOpenReturn) return 'openReturn';
  return confirmAt ? 'delivered' : 'undelivered';
}

export default function CommissionRow({ commission }) {
  const { t } = useTranslation();
  const { buyerFirstName, amount, status, confirmAt } = commission;
  const name = buyerFirstName || t('earn.unnamedFriend');
  return (
    <ListItem
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t(`earn.stage.${getStage(commission)}`, {
        confirmAt,
        day: confirmAt && formatDayAndMonth(confirmAt),
      })}
      trailing={<AmountStatus amount={amount} status={status} />}
    />
  );
}
