import { formatCode } from '@fyeka/domain/text';
import { useTranslation } from 'react-i18next';

import { useMarkDelivered } from '../../hooks/useFulfilment';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../ui/Button';
import { confirmAction } from '../ui/confirmAction';
import { showToast } from '../ui/showToast';

function MarkDeliveredButton({ parcel, ...props }) {
  const { t } = useTranslation();
  const markDelivered = useMarkDelivered(() => showToast(t('fulfilment.deliver.done')));

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t('fulfilment.deliver.title', { number: formatCode(parcel.orderNumber) }),
      message: parcel.isCash
        ? t('fulfilment.deliver.cashMessage', { amount: parcel.total })
        : t('fulfilment.deliver.message'),
      confirmLabel: t('fulfilment.deliver.confirm'),
      cancelLabel: t('orders.notYet'),
    });
    if (isConfirmed) markDelivered.run({ parcelId: parcel.id });
  }

  return (
    <Button
      label={t('fulfilment.deliver.action')}
      loading={markDelivered.isPending}
      onPress={handlePress}
      {...props}
    />
  );
}

/** The seller's next step on a `parcel` that awaits delivery. Other props are those of Button. */
export default function NextStepButton({ parcel, onShip, ...props }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (parcel.status === 'shipped') {
    // The key keeps a pending call from passing to another parcel when FlashList recycles the row.
    return <MarkDeliveredButton key={parcel.id} parcel={parcel} disabled={!isOnline} {...props} />;
  }
  return (
    <Button
      label={t('fulfilment.ship.action')}
      disabled={!isOnline}
      onPress={() => onShip([parcel])}
      {...props}
    />
  );
}
