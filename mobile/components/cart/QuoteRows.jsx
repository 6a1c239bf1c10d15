import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import ValueRow from '../ui/ValueRow';

export default function QuoteRows({ quote, hasDelivery }) {
  const { t } = useTranslation();
  const { subtotal, discount, deliveryFee, parcels } = quote;
  return (
    <>
      <ValueRow label={t('cart.totals.subtotal')} value={formatMoney(subtotal)} />
      {discount > 0 && (
        <ValueRow
          color="success"
          label={t('cart.totals.voucher')}
          value={`−${formatMoney(discount)}`}
        />
      )}
      {parcels.length > 0 && (
        <ValueRow
          label={t('cart.totals.delivery', { count: parcels.length })}
          value={hasDelivery ? formatMoney(deliveryFee) : t('cart.totals.deliveryUnknown')}
        />
      )}
    </>
  );
}
