import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useConfirmReceived } from '../../hooks/useOrders';
import Button from '../ui/Button';
import { confirmAction } from '../ui/confirmAction';
import { showToast } from '../ui/showToast';

export default function ConfirmReceivedButton({ parcel }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmReceived = useConfirmReceived(() => showToast(t('orders.received.done')));

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t('orders.received.title'),
      message: parcel.isCash
        ? t('orders.received.cashMessage', { amount: parcel.total })
        : t('orders.received.message'),
      confirmLabel: t('orders.received.confirm'),
      cancelLabel: t('orders.notYet'),
    });
    if (isConfirmed) confirmReceived.run({ parcelId: parcel.id });
  }

  return (
    <Button
      label={t('orders.received.action')}
      disabled={!isOnline}
      loading={confirmReceived.isPending}
      onPress={handlePress}
    />
  );
}
