import { getCancelReasons } from '@fyeka/domain/orderStatus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../ui/Button';
import CancelParcelSheet from './CancelParcelSheet';

/** For a seller or operator. The sheet stays mounted when a cancellation removes the button. */
export default function CancelParcelButton({ parcel, size }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labelKey =
    parcel.status === 'shipped' ? 'fulfilment.close.title' : 'fulfilment.cancel.title';

  return (
    <>
      {getCancelReasons(parcel).length > 0 && (
        <Button
          variant="danger"
          size={size}
          label={t(labelKey)}
          disabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <CancelParcelSheet
        parcel={parcel}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
