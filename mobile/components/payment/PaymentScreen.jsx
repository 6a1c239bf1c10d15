import { getPaymentState, getPollDeadline } from '@fyeka/domain/paymentStatus';
import { formatCode } from '@fyeka/domain/text';
import { useTranslation } from 'react-i18next';

import { useOrderPayment, usePaymentRetry } from '../../hooks/usePayment';
import { useServerTime } from '../../hooks/useServerTime';
import PaymentMethods from '../checkout/PaymentMethods';
import AlertPermissionOffer from '../inbox/AlertPermissionOffer';
import Header from '../ui/Header';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import BankInstructions from './BankInstructions';
import PaymentActions from './PaymentActions';
import PaymentDetails from './PaymentDetails';
import PaymentOutcome from './PaymentOutcome';

function LoadedPayment({ header, order, payment }) {
  const { t } = useTranslation();
  const now = useServerTime([getPollDeadline(payment), order.paymentDeadline]);
  const state = getPaymentState(order, payment, now);
  const retry = usePaymentRetry(order, payment);
  const canRetry = (state === 'failed' || state === 'stillPending') && retry.method !== null;

  return (
    <Screen
      width="form"
      header={header}
      footer={
        <PaymentActions
          state={state}
          order={order}
          payment={payment}
          retryForm={canRetry ? retry.form : null}
        />
      }
    >
      <PaymentOutcome state={state} payment={payment} />
      {canRetry && (
        <PaymentMethods
          options={retry.options}
          selectedMethod={retry.method}
          onSelect={retry.selectMethod}
          control={retry.form.control}
        />
      )}
      {state === 'transfer' && (
        <BankInstructions
          amount={order.total}
          reference={order.number}
          displayedReference={formatCode(order.number)}
          unavailableMessage={t('payment.bank.unavailable')}
        />
      )}
      <PaymentDetails order={order} />
      {order.status === 'confirmed' && <AlertPermissionOffer topic="orders" />}
    </Screen>
  );
}

export default function PaymentScreen({ orderId }) {
  const { t } = useTranslation();
  const query = useOrderPayment(orderId);
  const header = <Header title={t('payment.title')} fallbackHref="/orders" />;
  if (query.data) return <LoadedPayment header={header} {...query.data} />;

  return (
    <Screen width="form" header={header}>
      <QueryView query={query} />
    </Screen>
  );
}
