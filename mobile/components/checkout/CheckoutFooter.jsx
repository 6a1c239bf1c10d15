import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnansweredAttempt } from '../../hooks/useOrderRecovery';
import OfflineNotice from '../app/OfflineNotice';
import OrderBlocker from '../cart/OrderBlocker';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** The Place order button, under whatever keeps it disabled. */
export default function CheckoutFooter({ checkout, form }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unansweredAttempt = useUnansweredAttempt();
  const { delivery, pricing, payment, isLoaded, hasLoadError, refetch } = checkout;
  const isComplete = isLoaded && pricing.canOrder && delivery.address && payment.method;

  return (
    <>
      <OfflineNotice message={t('checkout.offline')} />
      {unansweredAttempt && (
        <Notice
          tone="waiting"
          icon="hourglass-outline"
          title={t('checkout.unanswered.title')}
          message={t('checkout.unanswered.message')}
        />
      )}
      {hasLoadError && (
        <Notice
          tone="danger"
          message={t('checkout.loadFailed')}
          actionLabel={t('common.retry')}
          onAction={refetch}
        />
      )}
      <OrderBlocker lines={pricing.quote.lines} />
      <Button
        label={t('checkout.placeOrder', { total: pricing.quote.total })}
        loading={form.isSubmitting}
        disabled={!isComplete || !isOnline || Boolean(unansweredAttempt)}
        onPress={form.submit}
      />
    </>
  );
}
