import { getParcelEarnings } from '@fyeka/domain/fulfilment';
import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Text from '../ui/Text';
import ValueRow from '../ui/ValueRow';

export default function EarningsCard({ parcel }) {
  const { t } = useTranslation();
  const { goodsAmount, subsidyAmount, returnedAmount, platformFee, netAmount } =
    getParcelEarnings(parcel);
  const notes = [
    subsidyAmount > 0 && t('fulfilment.earnings.subsidy', { amount: subsidyAmount }),
    parcel.isCash && t('fulfilment.earnings.cash', { amount: parcel.total }),
    t(`fulfilment.earnings.${parcel.fundsStatus ?? 'undelivered'}`, {
      deadline: parcel.returnDeadline,
    }),
  ];
  return (
    <Card>
      <ValueRow label={t('fulfilment.earnings.goods')} value={formatMoney(goodsAmount)} />
      <ValueRow label={t('orders.totals.delivery')} value={formatMoney(parcel.deliveryFee)} />
      {returnedAmount > 0 && (
        <ValueRow label={t('fulfilment.earnings.returned')} value={formatMoney(-returnedAmount)} />
      )}
      <ValueRow label={t('fulfilment.earnings.fee')} value={formatMoney(-platformFee)} />
      <Divider />
      <ValueRow
        variant="total"
        label={t('fulfilment.earnings.net')}
        value={formatMoney(netAmount)}
      />
      <Text variant="caption" color="secondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}
