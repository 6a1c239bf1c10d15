import { findShipmentProblem } from '@fyeka/domain/fulfilment';
import { formatCode } from '@fyeka/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useShipParcels } from '../../hooks/useFulfilment';
import { useCarrierStore } from '../../store/carrierStore';
import Button from '../ui/Button';
import CodeTextField from '../ui/form/CodeTextField';
import TextField from '../ui/form/TextField';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
import { showToast } from '../ui/showToast';

function ShipmentFields({ control, hasWaybill }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="carrier"
        label={t('fulfilment.ship.carrier')}
        hint={t('fulfilment.ship.carrierHint')}
        autoCapitalize="words"
      />
      {hasWaybill && (
        <CodeTextField control={control} name="waybill" label={t('fulfilment.ship.waybill')} />
      )}
    </>
  );
}

function PartialResult({ shippedCount, cancelledParcels }) {
  const { t } = useTranslation();
  const numbers = cancelledParcels.map(({ orderNumber }) => formatCode(orderNumber)).join(', ');
  return (
    <>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={t('fulfilment.ship.cancelledTitle', { numbers })}
        message={t('fulfilment.ship.cancelled', { count: cancelledParcels.length })}
      />
      {shippedCount > 0 && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={t('fulfilment.ship.done', { count: shippedCount })}
        />
      )}
    </>
  );
}

/**
 * Marks `parcels` shipped. Mount it for one shipment, outside the list rows, which disappear as
 * their status changes. It stays open to name any parcel that was cancelled in the meantime.
 */
export default function ShipParcelsSheet({ parcels, onShipped, onClose }) {
  const { t } = useTranslation();
  const [partialResult, setPartialResult] = useState(null);
  const lastCarrier = useCarrierStore((state) => state.carrier);

  function handleResult({ skipped }, { carrier }) {
    useCarrierStore.setState({ carrier });
    onShipped?.();
    // The other skipped parcels were already shipped, by a call whose reply was lost.
    const cancelledParcels = skipped.filter(({ status }) => status === 'cancelled');
    const shippedCount = parcels.length - cancelledParcels.length;
    if (cancelledParcels.length > 0) {
      setPartialResult({ shippedCount, cancelledParcels });
      return;
    }
    onClose();
    showToast(t('fulfilment.ship.done', { count: shippedCount }));
  }

  const form = useActionForm({
    defaultValues: { carrier: lastCarrier, waybill: '' },
    toInput: (values) => ({ ...values, parcelIds: parcels.map(({ id }) => id) }),
    check: findShipmentProblem,
    action: useShipParcels(),
    onSuccess: handleResult,
  });

  return (
    <Sheet
      visible
      title={
        parcels.length === 1
          ? t('fulfilment.ship.title', { number: formatCode(parcels[0].orderNumber) })
          : t('fulfilment.ship.batchTitle', { total: parcels.length })
      }
      isDirty={form.formState.isDirty && !partialResult}
      onClose={onClose}
      footer={
        partialResult ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <Button label={t('fulfilment.ship.submit')} onPress={form.submit} />
        )
      }
    >
      {partialResult ? (
        <PartialResult {...partialResult} />
      ) : (
        <ShipmentFields control={form.control} hasWaybill={parcels.length === 1} />
      )}
    </Sheet>
  );
}
