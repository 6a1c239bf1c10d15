import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import Card from '../ui/Card';
import CopyRow from '../ui/CopyRow';
import Divider from '../ui/Divider';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';
import ValueRow from '../ui/ValueRow';

const PAYMENT_TONES = {
  pending: 'waiting',
  paid: 'success',
  failed: 'danger',
  refunded: 'neutral',
};

function ReferenceRow({ label, reference }) {
  return <CopyRow variant="bodyStrong" label={label} value={reference} copyValue={reference} />;
}

export default function PaymentCard({ payment }) {
  const { t } = useTranslation();
  const { id, method, status, amount, receivedAmount, refundedAmount, providerRef, createdAt } =
    payment;
  return (
    <Card>
      <Row>
        <Text flex variant="bodyStrong">
          {joinDetails([t(`orders.method.${method}`), formatDateTime(createdAt)])}
        </Text>
        <Pill label={t(`adminOrders.payment.status.${status}`)} tone={PAYMENT_TONES[status]} />
      </Row>
      <ValueRow label={t('adminOrders.payment.requested')} value={formatMoney(amount)} />
      <ValueRow label={t('adminOrders.payment.received')} value={formatMoney(receivedAmount)} />
      {refundedAmount > 0 && (
        <ValueRow label={t('orders.receipt.refunded')} value={formatMoney(refundedAmount)} />
      )}
      <Divider />
      <ReferenceRow label={t('adminOrders.payment.ownReference')} reference={id} />
      {providerRef ? (
        <ReferenceRow
          label={t('adminOrders.payment.providerReference', { context: method })}
          reference={providerRef}
        />
      ) : null}
    </Card>
  );
}
