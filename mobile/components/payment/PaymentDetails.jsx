import { formatMoney } from '@fyeka/domain/money';
import { formatCode } from '@fyeka/domain/text';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/dates';
import Card from '../ui/Card';
import ValueRow from '../ui/ValueRow';

export default function PaymentDetails({ order }) {
  const { t } = useTranslation();
  return (
    <Card>
      {order.status === 'placed' && (
        <ValueRow
          variant="strong"
          color="waiting"
          label={t('payment.deadline')}
          value={formatDateTime(order.paymentDeadline)}
        />
      )}
      <ValueRow label={t('payment.orderNumber')} value={formatCode(order.number)} />
      <ValueRow label={t('payment.method')} value={t(`orders.method.${order.paymentMethod}`)} />
      <ValueRow variant="strong" label={t('cart.totals.total')} value={formatMoney(order.total)} />
    </Card>
  );
}
