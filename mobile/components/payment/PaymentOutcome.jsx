import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '../../constants/theme';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import Notice from '../ui/Notice';

const STATE_APPEARANCES = {
  pending: { illustration: 'waiting', tone: 'waiting' },
  stillPending: { illustration: 'waiting', tone: 'waiting' },
  failed: { illustration: 'error', tone: 'danger' },
  paid: { illustration: 'success', tone: 'success' },
  cash: { illustration: 'delivery', tone: 'success' },
  transfer: { illustration: 'bank', tone: 'brand' },
  expired: { illustration: 'waiting', tone: 'neutral' },
  cancelled: { illustration: 'orders', tone: 'neutral' },
};

/** `state` is the result of `getPaymentState`. */
export default function PaymentOutcome({ state, payment }) {
  const { t } = useTranslation();
  const { method, amount, payerPhone, receivedAmount, failureReason } = payment;
  const values = { context: method, total: amount, phone: payerPhone };
  const hasFailure = Boolean(failureReason) && (state === 'failed' || state === 'transfer');

  return (
    <Column aria-live="polite">
      <EmptyState
        {...STATE_APPEARANCES[state]}
        title={t(`payment.state.${state}.title`, values)}
        message={t(`payment.state.${state}.message`, values)}
      >
        {state === 'pending' && <ActivityIndicator aria-hidden color={COLORS.brand} />}
      </EmptyState>
      {hasFailure && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t(`payment.failure.${failureReason}`, { amount, receivedAmount })}
        />
      )}
    </Column>
  );
}
