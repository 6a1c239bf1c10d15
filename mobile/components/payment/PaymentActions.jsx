import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { reportError } from '../../lib/errors';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';

/** `retryForm` is set while the payment can be retried. */
export default function PaymentActions({ state, order, payment, retryForm }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAwaitingPayment = order.status === 'placed';
  const canOpenProvider =
    Boolean(payment.redirectUrl) && (state === 'pending' || state === 'stillPending');
  const unpaidVariant = canOpenProvider || retryForm ? 'link' : 'secondary';

  return (
    <>
      {isAwaitingPayment && <OfflineNotice />}
      {canOpenProvider && (
        <Button
          variant={retryForm ? 'secondary' : 'primary'}
          icon="open-outline"
          label={t('payment.openProvider')}
          disabled={!isOnline}
          onPress={() => Linking.openURL(payment.redirectUrl).catch(reportError)}
        />
      )}
      {retryForm && (
        <Button
          label={t('payment.retry', { total: order.total })}
          disabled={!isOnline}
          onPress={retryForm.submit}
        />
      )}
      <Button
        variant={isAwaitingPayment ? unpaidVariant : 'primary'}
        label={t('payment.viewOrder')}
        onPress={() => router.dismissTo(`/orders/${order.id}`)}
      />
      {!isAwaitingPayment && (
        <Button
          variant="link"
          label={t('payment.keepShopping')}
          onPress={() => router.dismissTo('/')}
        />
      )}
    </>
  );
}
