import { sumBy } from '@fyeka/domain/collections';
import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import Notice from '../ui/Notice';

function RefundNotice({ refunds, titleKey, ...props }) {
  const { t } = useTranslation();
  if (refunds.length === 0) return null;

  const descriptions = refunds.map(({ cause, amount, mobileNumber, settledAt, receipt }) =>
    joinDetails([
      t(`orders.refunds.cause.${cause}`),
      refunds.length > 1 && formatMoney(amount),
      mobileNumber && t('orders.refunds.destination', { mobileNumber }),
      settledAt && formatDate(settledAt),
      receipt && t('orders.refunds.receipt', { receipt }),
    ]),
  );
  const title = t(titleKey, { amount: sumBy(refunds, (refund) => refund.amount) });
  return <Notice title={title} message={descriptions.join('\n')} {...props} />;
}

/** The total of an order's `refunds` that are due, and of those settled. */
export default function RefundNotices({ refunds }) {
  return (
    <>
      <RefundNotice
        refunds={refunds.filter((refund) => !refund.settledAt)}
        titleKey="orders.refunds.due"
        tone="waiting"
        icon="time-outline"
      />
      <RefundNotice
        refunds={refunds.filter((refund) => refund.settledAt)}
        titleKey="orders.refunds.settled"
        tone="success"
        icon="checkmark-circle-outline"
      />
    </>
  );
}
