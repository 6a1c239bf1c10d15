import { sumBy } from '@fyeka/domain/collections';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useCancelOrder } from '../../hooks/useOrders';
import Button from '../ui/Button';
import { confirmAction } from '../ui/confirmAction';
import { showToast } from '../ui/showToast';

export default function CancelOrderButton({ order, parcels }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancelOrder = useCancelOrder(() => showToast(t('orders.cancel.done')));
  const prepaidParcels = parcels.filter(({ status, isCash }) => status === 'confirmed' && !isCash);
  const refundAmount = sumBy(prepaidParcels, (parcel) => parcel.total);

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t('orders.cancel.title'),
      message:
        refundAmount > 0
          ? t('orders.cancel.refundMessage', { amount: refundAmount })
          : t('orders.cancel.message'),
      confirmLabel: t('orders.cancel.confirm'),
      cancelLabel: t('orders.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelOrder.run({ orderId: order.id });
  }

  return (
    <Button
      variant="danger"
      label={t('orders.cancel.action')}
      disabled={!isOnline}
      loading={cancelOrder.isPending}
      onPress={handlePress}
    />
  );
}
